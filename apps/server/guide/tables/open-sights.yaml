# Model-labelled: sights that stand and take visitors, in towns that have no entry. A pack supplies their points.
# Each is an English Wikipedia title, in which the town's name may be left out. Its kind follows "=" if the name hides it.

# Britain and Ireland
Winchester: Cathedral; Castle; College=museum; Wolvesey Castle; Hospital of St Cross=worship; City Mill; City Museum
Salisbury: Cathedral; Old Sarum=ruins; Museum; Mompesson House=palace; Wilton House=palace; Arundells=museum
Durham: Cathedral; Castle; Oriental Museum; University Botanic Garden=garden; Crook Hall=garden; Prebends Bridge; Beamish Museum
Lincoln: Cathedral; Castle; Medieval Bishop's Palace=ruins; Steep Hill=street; International Bomber Command Centre=museum; Museum of Lincolnshire Life; Usher Gallery
Norwich: Cathedral; Castle; Sainsbury Centre for Visual Arts=gallery; Elm Hill=street; Market; Strangers' Hall=museum; Plantation Garden
Newcastle: The Castle; Cathedral; Baltic Centre for Contemporary Art=gallery; Gateshead Millennium Bridge; Laing Art Gallery; Discovery Museum; Grey's Monument; Angel of the North; Jesmond Dene=park
Leeds: Royal Armouries Museum; Kirkstall Abbey=ruins; Art Gallery; City Museum; Kirkgate Market; Roundhay Park; Harewood House=palace; Corn Exchange; Temple Newsam=palace
Birmingham: Museum and Art Gallery; Library of Birmingham; Back to Backs=museum; Cadbury World=museum; Aston Hall=palace; Ikon Gallery; Gas Street Basin; St Philip's Cathedral
Sheffield: Kelham Island Museum; Winter Garden; Botanical Gardens; Millennium Gallery; Weston Park Museum; Cathedral
Nottingham: Castle; Wollaton Hall=palace; City of Caves=museum; National Justice Museum=museum; Contemporary=gallery; Old Market Square
Leicester: Cathedral; King Richard III Visitor Centre=museum; National Space Centre=museum; Guildhall; Museum & Art Gallery
Coventry: Cathedral; Transport Museum; Herbert Art Gallery and Museum; St Mary's Guildhall; Kenilworth Castle
Warwick: Castle; Lord Leycester Hospital=museum; Collegiate Church of St Mary
Exeter: Cathedral; Royal Albert Memorial Museum; Quay=street; Powderham Castle
Plymouth: Hoe=park; Smeaton's Tower; National Marine Aquarium; The Box=museum; Royal William Victualling Yard; Mayflower Steps
Portsmouth: Historic Dockyard=museum; Mary Rose Museum; Spinnaker Tower=viewpoint; The D-Day Story=museum; Southsea Castle
Southampton: SeaCity Museum; Tudor House and Garden=museum; City Art Gallery; Bargate; Solent Sky=museum
Wells: Cathedral; Bishop's Palace; Vicars' Close=street; Wookey Hole Caves; Glastonbury Abbey=ruins; Glastonbury Tor=viewpoint
Ely: Cathedral; Oliver Cromwell's House=museum
Gloucester: Cathedral; Docks=street; Waterways Museum
Worcester: Cathedral; The Commandery=museum; Museum of Royal Worcester
Hereford: Cathedral; Cider Museum
Shrewsbury: Abbey; Castle; Museum and Art Gallery; Attingham Park=palace; Ludlow Castle; The Iron Bridge
St Albans: Cathedral; Verulamium Museum; Verulamium Park; Hatfield House=palace
Whitby: Abbey=ruins; Captain Cook Memorial Museum; Museum; Church of St Mary
Scarborough: Castle; Rotunda Museum; Peasholm Park
Harrogate: RHS Garden Harlow Carr=garden; Royal Pump Room=museum; Knaresborough Castle; Fountains Abbey=ruins; Ripon Cathedral
Carlisle: Castle; Cathedral; Tullie House Museum and Art Gallery
Dover: Castle; White Cliffs of Dover=nature; Museum
Falmouth: Pendennis Castle; National Maritime Museum Cornwall; Trebah=garden; St Mawes Castle
Tenby: Castle; Tudor Merchant's House=museum; Museum and Art Gallery; Caernarfon Castle
Swansea: National Waterfront Museum; Museum; Oystermouth Castle; Glynn Vivian Art Gallery
Aberdeen: Art Gallery; Maritime Museum; St Machar's Cathedral; Duthie Park; Marischal College; Dunnottar Castle
Dundee: V&A=museum; RRS Discovery=museum; The McManus=gallery; Verdant Works=museum; Broughty Castle
St Andrews: Cathedral=ruins; Castle; Botanic Garden; R&A World Golf Museum
Oban: McCaig's Tower=viewpoint; Dunollie Castle; Dunstaffnage Castle; distillery=museum
Limerick: King John's Castle; Hunt Museum; St Mary's Cathedral; Bunratty Castle
Waterford: Reginald's Tower=museum; Museum of Treasures; Christ Church Cathedral
Westport: House=palace; Croagh Patrick=nature

# France and the Low Countries
Reims: Cathedral; Palace of Tau; Basilica of Saint-Remi; Porte de Mars; Musée Saint-Remi; Museum of the Surrender
Nantes: Château des ducs de Bretagne; Machines of the Isle of Nantes=museum; Cathedral; Jardin des plantes de Nantes; Passage Pommeraye; Fine Arts Museum
Lille: Palais des Beaux-Arts de Lille=gallery; Vieille Bourse; Citadel=park; Cathedral; Hospice Comtesse=museum; La Piscine Museum
Nancy: Place Stanislas; Museum of Fine Arts; Musée de l'École de Nancy; Villa Majorelle=museum; Cathedral
Metz: Cathedral; Centre Pompidou-Metz=gallery; Germans' Gate; Museums of Metz
La Rochelle: Aquarium de La Rochelle; Vieux-Port de La Rochelle=street; Saint Nicolas Tower; Lantern Tower; Cathedral; Musée du Nouveau Monde
Montpellier: Musée Fabre; Place de la Comédie; Cathedral; Jardin des plantes de Montpellier; Porte du Peyrou
Nîmes: Arena of Nîmes=ruins; Maison carrée; Tour Magne=viewpoint; Cathedral; Carré d'Art=gallery
Tours: Cathedral; Musée des Beaux-Arts de Tours; Basilica of Saint Martin; Château de Villandry
Blois: Château de Blois; Cathedral; Château de Cheverny
Angers: Château d'Angers; Cathedral; Musée des Beaux-Arts d'Angers
Orléans: Cathedral; Musée des Beaux-Arts d'Orléans; Parc Floral de la Source
Chartres: Cathedral; Maison Picassiette=museum
Amiens: Cathedral; Musée de Picardie
Rennes: Parlement of Brittany; Parc du Thabor; Cathedral; Museum of Fine Arts
Quimper: Cathedral; Musée des Beaux-Arts de Quimper
Vannes: Cathedral; Château de l'Hermine
Caen: Mémorial de Caen=museum; Château de Caen; Abbey of Saint-Étienne; Abbey of Sainte-Trinité
Beaune: Hospices de Beaune=museum
Albi: Cathedral; Musée Toulouse-Lautrec
Bourges: Cathedral; Palais Jacques Coeur
Poitiers: Église Notre-Dame la Grande; Cathedral; Baptistère Saint-Jean; Futuroscope=amusement
Grenoble: Bastille=viewpoint; Museum; Musée dauphinois
Perpignan: Palace of the Kings of Majorca; Cathedral; Castillet
Troyes: Cathedral; Basilica of St. Urbain; Musée d'art moderne de Troyes
Delft: Nieuwe Kerk=worship; Oude Kerk=worship; Vermeer Centre=museum; City Hall; De Koninklijke Porceleyne Fles=museum; Eastern Gate
Leiden: Rijksmuseum van Oudheden; Naturalis Biodiversity Center=museum; Museum De Lakenhal; Hortus Botanicus=garden; Burcht van Leiden; Pieterskerk; Museum Boerhaave
Groningen: Groninger Museum; Martinitoren=viewpoint; Forum=viewpoint; Noorderplantsoen=park
Eindhoven: Van Abbemuseum; Philips Museum; DAF Museum
Arnhem: Netherlands Open Air Museum; Royal Burgers' Zoo; John Frost Bridge; Airborne Museum 'Hartenstein'
Leuven: Town Hall; St. Peter's Church; Groot Begijnhof=neighbourhood; M – Museum; University Library; Hortus Botanicus Lovaniensis=garden; Park Abbey
Mechelen: St. Rumbold's Cathedral; Kazerne Dossin=museum; Hof van Busleyden=museum
Liège: Montagne de Bueren=viewpoint; Curtius Museum; Cathedral; La Boverie=gallery
Namur: Citadel; St Aubin's Cathedral; Citadel of Dinant
Ypres: In Flanders Fields Museum; Menin Gate; St Martin's Church

# Germany and the Alps
Weimar: Goethe House=museum; Duchess Anna Amalia Library; Bauhaus Museum; Park an der Ilm=park; Schloss Belvedere; Buchenwald concentration camp=museum; Haus am Horn
Erfurt: Cathedral; Krämerbrücke; Petersberg Citadel; Old Synagogue; St. Augustine's Monastery; Wartburg=castle
Leipzig: St. Thomas Church; St. Nicholas Church; Monument to the Battle of the Nations; Museum der bildenden Künste; Zoological Garden; Grassi Museum; Old Town Hall
Trier: Porta Nigra; Cathedral; Aula Palatina; Imperial Baths=ruins; Amphitheater; Rheinisches Landesmuseum; Karl Marx House=museum; Liebfrauenkirche
Lübeck: Holstentor; St. Mary's Church; European Hansemuseum; Cathedral; Town Hall; St. Anne's Museum Quarter
Bremen: City Hall; Roland; Cathedral; Schnoor=neighbourhood; Böttcherstraße=street; Kunsthalle; Universum=museum
Stuttgart: Mercedes-Benz Museum; Porsche Museum; Staatsgalerie=gallery; Schlossplatz; Wilhelma=zoo; Fernsehturm=viewpoint; Ludwigsburg Palace
Düsseldorf: Königsallee=street; Rheinturm=viewpoint; Kunstsammlung Nordrhein-Westfalen=gallery; Schloss Benrath; Museum Kunstpalast
Hanover: Herrenhausen Gardens; New Town Hall; Sprengel Museum; Maschsee=park; Marktkirche; Zoo
Aachen: Cathedral; Town Hall; Cathedral Treasury=museum; Ludwig Forum für Internationale Kunst=gallery
Bonn: Beethoven House=museum; Haus der Geschichte=museum; Minster; Kunstmuseum; Poppelsdorf Palace; Schloss Drachenburg
Mainz: Cathedral; Gutenberg Museum; St. Stephan=worship; Landesmuseum
Koblenz: Deutsches Eck; Ehrenbreitstein Fortress; Stolzenfels Castle; Basilica of St. Castor; Marksburg=castle; Eltz Castle
Würzburg: Residence=palace; Marienberg Fortress; Cathedral; Old Main Bridge; Käppele=worship
Regensburg: Cathedral; Stone Bridge; Walhalla (memorial); Saint Emmeram's Abbey; Porta Praetoria
Augsburg: Fuggerei=museum; Town Hall; Cathedral; Schaezlerpalais=gallery
Passau: St. Stephen's Cathedral; Veste Oberhaus=castle; Glass Museum
Ulm: Minster; Wiblingen Abbey; Museum of Bread Culture
Konstanz: Minster; Mainau=garden; Imperia (statue)
Münster: Cathedral; Prinzipalmarkt=street; Historical City Hall; St Lambert's Church
Kassel: Bergpark Wilhelmshöhe=park; Hercules monument; Schloss Wilhelmshöhe; Fridericianum=gallery
Schwerin: Castle; Cathedral; Staatliches Museum
Baden-Baden: Kurhaus; Lichtentaler Allee=park; Museum Frieder Burda; Hohenbaden Castle
Linz: Ars Electronica Center=museum; Lentos Art Museum; New Cathedral; Pöstlingberg=viewpoint; Castle; Old Cathedral
Basel: Kunstmuseum; Minster; Beyeler Foundation=gallery; Museum Tinguely; Town Hall; Zoo; Vitra Design Museum
Lausanne: Olympic Museum; Cathedral; Collection de l'art brut=gallery; Ouchy=park; Palais de Rumine
Lugano: Monte San Salvatore=viewpoint; Monte Brè=viewpoint; Cathedral of Saint Lawrence; Swissminiatur=park; Lugano Arte e Cultura=gallery
St. Gallen: Abbey of Saint Gall; Abbey library of Saint Gall=museum; Textile Museum

# Southern Europe
Ravenna: Basilica of San Vitale; Mausoleum of Galla Placidia; Basilica of Sant'Apollinare Nuovo; Basilica of Sant'Apollinare in Classe; Baptistery of Neon; Arian Baptistery; Mausoleum of Theodoric; Tomb of Dante
Mantua: Ducal Palace; Palazzo del Te; Basilica of Sant'Andrea; Teatro Bibiena; Rotonda di San Lorenzo
Ferrara: Castello Estense; Cathedral; Palazzo dei Diamanti; Palazzo Schifanoia
Parma: Cathedral; Baptistery; Teatro Farnese; Galleria nazionale di Parma=gallery; Teatro Regio
Modena: Cathedral; Torre della Ghirlandina; Museo Casa Enzo Ferrari; Galleria Estense=gallery
Vicenza: Teatro Olimpico; Basilica Palladiana; Villa La Rotonda=palace; Palazzo Chiericati; Villa Valmarana ai Nani=palace
Bergamo: Santa Maria Maggiore=worship; Cappella Colleoni; Accademia Carrara=gallery; Cathedral
Brescia: Santa Giulia Museum; Capitolium=ruins; Old Cathedral; Castle
Trieste: Miramare Castle; Piazza Unità d'Italia; Cathedral; Revoltella Museum; Risiera di San Sabba=museum; Grotta Gigante=nature
Bolzano: South Tyrol Museum of Archaeology; Runkelstein Castle; Cathedral
Trento: Buonconsiglio Castle; Cathedral; MUSE - Museo delle Scienze
Perugia: Galleria Nazionale dell'Umbria=gallery; Fontana Maggiore; Cathedral; Rocca Paolina=castle; Etruscan Arch; San Pietro=worship
Orvieto: Cathedral; Pozzo di San Patrizio
Arezzo: Basilica of San Francesco; Cathedral; Santa Maria della Pieve=worship
Urbino: Ducal Palace; Cathedral
Rimini: Tempio Malatestiano=worship; Arch of Augustus; Ponte di Tiberio; Castel Sismondo=castle
Sirmione: Scaligero Castle; Grottoes of Catullus=ruins
Agrigento: Valle dei Templi=ruins; Temple of Concordia=ruins; Scala dei Turchi=nature; Cathedral
Cefalù: Cathedral; Museo Mandralisca
Cagliari: Cathedral; National Archaeological Museum; Bastione di Saint Remy=viewpoint; Poetto=beach; Torre dell'Elefante
Alghero: Neptune's Grotto=nature; Cathedral; Nuraghe Palmavera=ruins
Salamanca: Plaza Mayor; New Cathedral; Old Cathedral; Casa de las Conchas; Convento de San Esteban=worship; Roman bridge; Casa Lis=museum; La Clerecía=worship
Burgos: Cathedral; Abbey of Santa María la Real de Las Huelgas; Museum of Human Evolution; Miraflores Charterhouse=worship; Arco de Santa María; Castle
León: Cathedral; Basilica of San Isidoro; Casa Botines=museum; Convento de San Marcos
Segovia: Aqueduct; Alcázar; Cathedral; Royal Palace of La Granja de San Ildefonso
Ávila: Walls; Cathedral; Basilica of San Vicente
Zaragoza: Cathedral-Basilica of Our Lady of the Pillar; Aljafería=palace; Cathedral of the Savior; Goya Museum; Puente de Piedra
Tarragona: Amphitheatre; Cathedral; Les Ferreres Aqueduct; National Archaeological Museum
Pamplona: Cathedral; Citadel=park; Museum of Navarre; Plaza del Castillo
Oviedo: Cathedral; Santa María del Naranco=worship; San Miguel de Lillo=worship; Museum of Fine Arts of Asturias
Santander: Palacio de la Magdalena; Centro Botín=gallery; Cathedral; El Sardinero=beach
Alicante: Santa Bárbara Castle; Archaeological Museum; Basilica of Santa Maria
Murcia: Cathedral; Salzillo Museum
Cuenca: Hanging Houses; Cathedral; Museo de Arte Abstracto Español
Valladolid: National Sculpture Museum; Cathedral; Plaza Mayor; Campo Grande=park
Braga: Sanctuary of Bom Jesus do Monte=worship; Cathedral; Biscainhos Museum; Garden of Santa Barbara=garden; Monastery of São Martinho de Tibães
Guimarães: Castle; Palace of the Dukes of Braganza; Historic Centre=neighbourhood
Tomar: Convent of Christ; Synagogue; Batalha Monastery; Alcobaça Monastery; Castle of Óbidos
Faro: Cathedral; Roman ruins of Milreu; Castle of Tavira
Ioannina: Castle; Archaeological Museum; Aslan Pasha Mosque; Perama Cave; Byzantine Museum; Dodona=ruins
Rethymno: Fortezza=castle; Arkadi Monastery; Neradje Mosque
Pula: Arena=ruins; Temple of Augustus; Arch of the Sergii; Cathedral
Šibenik: Cathedral; St. Michael's Fortress; Trogir Cathedral; Kamerlengo Castle
Tirana: Skanderbeg Square; Et'hem Bey Mosque; Pyramid of Tirana; Museum of Secret Surveillance; Grand Park=park
Berat: Castle; Gorica Bridge; Gjirokastër Fortress; Butrint=ruins
Skopje: Old Bazaar; Fortress; Stone Bridge; Macedonia Square; Matka Canyon; Memorial House of Mother Teresa=museum
Ohrid: Church of St. John at Kaneo; Samuel's Fortress; Ancient Theatre; Church of Saint Sophia; Plaošnik=ruins
Nicosia: Cyprus Museum; Ledra Street=street; Büyük Han; Selimiye Mosque; Famagusta Gate
Larnaca: Church of Saint Lazarus; Hala Sultan Tekke=worship; Castle; Salt Lake=nature
İzmir: Clock Tower; Kemeraltı=market; Agora of Smyrna=ruins; Kadifekale=castle; Asansör=viewpoint
Ankara: Anıtkabir=museum; Museum of Anatolian Civilizations; Castle; Kocatepe Mosque; Hacı Bayram Mosque
Bursa: Grand Mosque; Green Mosque; Green Tomb; Koza Han=market
Konya: Mevlâna Museum; Alaeddin Mosque; Karatay Madrasa=museum

# Northern and eastern Europe
Toruń: Medieval Town=neighbourhood; Old Town City Hall=museum; Cathedral; Castle; Copernicus House=museum; Leaning Tower; Muzeum Piernika
Poznań: Town Hall; Cathedral; Imperial Castle; National Museum; Old Market Square; Fara=worship; Park Cytadela=park
Lublin: Castle; Cathedral; Old Town; Majdanek State Museum; Malbork Castle
Łódź: Piotrkowska Street=street; Manufaktura=market; Izrael Poznański Palace; Central Museum of Textiles
Brno: Špilberk Castle; Villa Tugendhat=museum; Cathedral of St. Peter and Paul; Ossuary=museum; Old Town Hall
Olomouc: Holy Trinity Column; Saint Wenceslas Cathedral; astronomical clock; Church of Saint Maurice; Museum of Art; Zoo
Plzeň: Cathedral of St. Bartholomew; Great Synagogue; Pilsner Urquell Brewery=museum; Zoo
Karlovy Vary: Mill Colonnade; Church of Saints Peter and Paul
Košice: Cathedral of St. Elizabeth; Hlavná ulica=street; East Slovak Museum; Spiš Castle
Pécs: Cathedral; Mosque of Pasha Qasim; Early Christian Necropolis
Eger: Castle; minaret; Cathedral Basilica
Cluj-Napoca: St. Michael's Church; Botanical Garden; Art Museum; Central Park; Salina Turda=museum
Timișoara: Orthodox Cathedral; Union Square; Victory Square
Sighișoara: Clock Tower; Historic Centre=neighbourhood; Church on the Hill; Peleș Castle
Novi Sad: Petrovaradin Fortress; Name of Mary Church; Synagogue; Museum of Vojvodina; Danube Park
Varna: Archaeological Museum; Sea Garden; Roman Thermae=ruins; Aladzha Monastery
Kaunas: Castle; Ninth Fort=museum; Pažaislis Monastery; Town Hall; M. K. Čiurlionis National Art Museum; Laisvės alėja=street; Žmuidzinavičius Museum
Tartu: Estonian National Museum; Cathedral=ruins; Town Hall; AHHAA=museum; St. John's Church
Turku: Castle; Cathedral; Luostarinmäki=museum; Forum Marinum=museum; Aboa Vetus & Ars Nova=museum; Art Museum
Tampere: Cathedral; Näsinneula=viewpoint; Moomin Museum; Vapriikki Museum Centre; Pyynikki=park
Uppsala: Cathedral; Castle; Gustavianum=museum; Gamla Uppsala=ruins; Linnaean Garden; Carolina Rediviva
Malmö: Castle; Turning Torso; Stortorget=square; St. Peter's Church; Moderna Museet; Lund Cathedral; Kulturen=museum
Visby: City Wall; Cathedral; Gotland Museum; Kalmar Castle
Odense: Hans Christian Andersen Museum; St. Canute's Cathedral; The Funen Village=museum; Zoo; Danish Railway Museum
Trondheim: Nidaros Cathedral; Old Town Bridge=landmark; Kristiansten Fortress; Bakklandet=neighbourhood; Archbishop's Palace; Ringve Museum; Rockheim=museum; Stiftsgården=palace
Ålesund: Jugendstilsenteret=museum; Atlantic Sea-Park=aquarium; Aksla=viewpoint
Akureyri: Akureyrarkirkja=worship; Botanical Garden
Kutaisi: Bagrati Cathedral; Gelati Monastery; Motsameta Monastery
Batumi: Botanical Garden; Alphabetic Tower; Boulevard=park; Gonio Fortress

# Asia, Africa and Oceania
Nagoya: Castle; Atsuta Shrine; Toyota Commemorative Museum of Industry and Technology; Ōsu Kannon=worship; Tokugawa Art Museum; SCMaglev and Railway Park=museum; Inuyama Castle
Yokohama: Sankei-en=garden; Chinatown=neighbourhood; Red Brick Warehouse=market; Yamashita Park; CupNoodles Museum; Museum of Art
Kobe: Kitano-chō=neighbourhood; Ikuta Shrine; Port Tower=viewpoint; Nunobiki Falls; Meriken Park
Himeji: Castle; Koko-en Garden; Engyō-ji
Matsumoto: Castle; Kaichi School=museum; City Museum of Art; Japan Ukiyo-e Museum
Nagano: Zenkō-ji; Togakushi Shrine; Jigokudani Monkey Park
Sendai: Zuihōden=worship; Aoba Castle; Ōsaki Hachimangū=worship; Mediatheque
Okayama: Kōraku-en=garden; Castle; Kibitsu Shrine; Ohara Museum of Art
Takamatsu: Ritsurin Garden; Castle (Sanuki); Shikoku Mura=museum
Matsuyama: Castle (Iyo); Dōgo Onsen; Ishite-ji
Kumamoto: Castle; Suizen-ji Jōju-en=garden
Kagoshima: Sengan-en=garden; Aquarium; Terukuni Shrine
Hakodate: Goryōkaku=castle; Mount Hakodate=viewpoint; Orthodox Church
Beppu: Hells of Beppu=nature; Tower=viewpoint
Naha: Shuri Castle; Shikina-en=garden; Tamaudun; Naminoue Shrine; Okinawa Prefectural Museum
Jeonju: Hanok Village=neighbourhood; Gyeonggijeon=palace; Jeondong Cathedral; Hwaseong Fortress
Kaohsiung: Lotus Pond=park; Pier-2 Art Center=gallery; Dragon and Tiger Pagodas; Liuhe Night Market; Fo Guang Shan Buddha Museum
Taichung: National Taiwan Museum of Fine Arts; National Museum of Natural Science; National Taichung Theater; Park
Nanjing: Sun Yat-sen Mausoleum; Ming Xiaoling=ruins; Museum; Presidential Palace=palace; Fuzimiao=worship; Xuanwu Lake=park
Suzhou: Humble Administrator's Garden; Lingering Garden; Master of the Nets Garden; Museum; Tiger Hill=park; Pingjiang Road=street; Hanshan Temple
Luoyang: Longmen Grottoes=ruins; White Horse Temple; Museum; Yungang Grottoes=ruins
Chongqing: Hongya Cave=landmark; Three Gorges Museum; Ciqikou=neighbourhood; Zoo
Kunming: Green Lake=park; Yuantong Temple; Western Mountains=nature; Yunnan Provincial Museum
Lhasa: Potala Palace; Jokhang=worship; Norbulingka=palace; Sera Monastery; Drepung Monastery
Ulaanbaatar: Gandantegchinlen Monastery; Sükhbaatar Square; National Museum of Mongolia; Zaisan Memorial; Choijin Lama Temple
Chiang Rai: Wat Rong Khun; Wat Rong Suea Ten; Baan Dam Museum; Wat Phra Kaew; Wat Huay Pla Kang
Vientiane: Pha That Luang=worship; Patuxai; Wat Si Saket; Haw Phra Kaew=museum; Buddha Park
Yangon: Shwedagon Pagoda; Sule Pagoda; Bogyoke Market; Kandawgyi Lake=park
Nha Trang: Po Nagar=ruins; Long Sơn Temple; Cathedral
Cebu City: Magellan's Cross; Basilica del Santo Niño; Fort San Pedro; Cebu Taoist Temple; Casa Gorordo=museum
Kuching: Borneo Cultures Museum; Fort Margherita; Cat Museum
Bandung: Gedung Sate; Braga Street=street; Geological Museum; Merdeka Building=museum
Amritsar: Golden Temple; Jallianwala Bagh=garden; Partition Museum; Gobindgarh Fort; Durgiana Temple
Bangalore: Palace; Lal Bagh=garden; Cubbon Park; Tipu Sultan's Summer Palace; Vidhana Soudha; Dodda Basavana Gudi=worship
Chennai: Kapaleeshwarar Temple; Marina Beach; Government Museum; San Thome Church; Shore Temple
Hyderabad: Charminar; Golconda=castle; Salar Jung Museum; Chowmahalla Palace; Qutb Shahi tombs=ruins
Mysore: Palace; Chamundeshwari Temple; Zoo; St. Philomena's Cathedral; Jaganmohan Palace
Lucknow: Bara Imambara=worship; Chota Imambara=worship; The Residency=ruins; Rumi Darwaza
Madurai: Meenakshi Temple; Thirumalai Nayakkar Mahal; Gandhi Memorial Museum
Ahmedabad: Sabarmati Ashram=museum; Jama Mosque; Sidi Saiyyed Mosque; Adalaj Stepwell; Calico Museum of Textiles
Pune: Shaniwar Wada=castle; Aga Khan Palace; Raja Dinkar Kelkar Museum; Pataleshwar Caves
Lahore: Fort; Badshahi Mosque; Shalamar Gardens; Wazir Khan Mosque; Museum; Minar-e-Pakistan
Tashkent: Chorsu Bazaar; Hazrati Imam Complex=worship; Amir Timur Museum; Kukeldash Madrasah; Minor Mosque
Khiva: Itchan Kala=neighbourhood; Kalta Minor; Juma Mosque
Almaty: Ascension Cathedral; Kok Tobe=viewpoint; Medeu; Green Bazaar; Central State Museum of Kazakhstan
Haifa: Terraces (Baháʼí)=garden; Shrine of the Báb; Stella Maris Monastery; German Colony=neighbourhood
Alexandria: Bibliotheca Alexandrina=museum; Citadel of Qaitbay; Catacombs of Kom El Shoqafa=ruins; Pompey's Pillar=ruins; Montaza Palace=garden; National Museum
Tangier: American Legation=museum; Kasbah Palace; Grand Socco=square; Caves of Hercules=nature; Cape Spartel=viewpoint
Meknes: Bab Mansur al-'Alj; Mausoleum of Moulay Isma'il; Bou Inania Madrasa; Dar Jamai Museum
Sousse: Ribat=castle; Great Mosque; Archaeological Museum; Medina of Sousse
Mombasa: Fort Jesus; Old Town; Haller Park
Durban: UShaka Marine World=aquarium; Botanic Gardens; Golden Mile=beach
Canberra: Australian War Memorial=museum; Parliament House=museum; National Gallery of Australia; National Museum of Australia; Questacon=museum; Old Parliament House=museum; Australian National Botanic Gardens; National Portrait Gallery (Australia); Mount Ainslie=viewpoint; National Arboretum
Darwin: Museum and Art Gallery of the Northern Territory; George Brown Darwin Botanic Gardens; Mindil Beach; Crocosaurus Cove=zoo
Launceston: Cataract Gorge; Queen Victoria Museum and Art Gallery; City Park
Ballarat: Sovereign Hill=museum; Art Gallery; Botanical Gardens
Dunedin: Larnach Castle; railway station; Otago Museum; Toitū Otago Settlers Museum; Baldwin Street=street; Botanic Garden; Olveston (house)=museum

# The Americas
Pasadena: Huntington Library=garden; Norton Simon Museum; Gamble House (California)=museum; Old Pasadena=neighbourhood; City Hall; USC Pacific Asia Museum
Sacramento: California State Capitol; California State Railroad Museum; Old Sacramento State Historic Park; Crocker Art Museum; Sutter's Fort
San Jose: Winchester Mystery House=museum; The Tech Interactive=museum; Rosicrucian Egyptian Museum; Museum of Art; Computer History Museum
Oakland: Museum of California; Lake Merritt=park; Jack London Square; Zoo; Chabot Space and Science Center
Palm Springs: Aerial Tramway=viewpoint; Art Museum; Air Museum; Moorten Botanical Garden and Cactarium
Phoenix: Desert Botanical Garden; Heard Museum; Art Museum; Musical Instrument Museum; Papago Park; Taliesin West=museum
Tucson: Arizona-Sonora Desert Museum; Mission San Xavier del Bac=worship; Pima Air & Space Museum; Sabino Canyon; Museum of Art
Albuquerque: Old Town; Sandia Peak Tramway=viewpoint; Indian Pueblo Cultural Center=museum; Petroglyph National Monument=nature; Museum
Salt Lake City: Temple Square; Utah State Capitol; Natural History Museum of Utah; Red Butte Garden and Arboretum; This Is the Place Heritage Park
Minneapolis: Institute of Art=gallery; Walker Art Center=gallery; Mill City Museum; Stone Arch Bridge; Minnehaha Park; Sculpture Garden
St. Louis: Gateway Arch; City Museum; Missouri Botanical Garden; Forest Park; Art Museum; Zoo; Cathedral Basilica
Kansas City: Nelson-Atkins Museum of Art; National World War I Museum and Memorial; Negro Leagues Baseball Museum; Union Station
Memphis: Graceland=museum; National Civil Rights Museum; Beale Street=street; Sun Studio=museum; Stax Museum of American Soul Music
Fort Worth: Kimbell Art Museum; Stockyards=neighbourhood; Modern Art Museum; Amon Carter Museum of American Art; Botanic Garden; Water Gardens
Colorado Springs: Garden of the Gods=nature; Cheyenne Mountain Zoo; Seven Falls; United States Olympic & Paralympic Museum
Calgary: Tower=viewpoint; Heritage Park Historical Village=museum; Zoo; National Music Centre=museum; Prince's Island Park
Edmonton: Royal Alberta Museum; Fort Edmonton Park; Art Gallery of Alberta; Muttart Conservatory=garden; Alberta Legislature Building
Winnipeg: Canadian Museum for Human Rights; The Forks=market; Manitoba Museum; Art Gallery; Assiniboine Park
Puebla: Cathedral; Biblioteca Palafoxiana=museum; Amparo Museum; Chapel of the Rosario=worship; International Museum of the Baroque; Great Pyramid of Cholula=ruins
Guadalajara: Hospicio Cabañas=gallery; Cathedral; Teatro Degollado; San Juan de Dios Market; Basilica of Our Lady of Zapopan
Guanajuato: Alhóndiga de Granaditas=museum; Teatro Juárez; Mummies of Guanajuato=museum; Basilica of Our Lady
Brasília: Cathedral; Praça dos Três Poderes; Itamaraty Palace; TV Tower=viewpoint; JK Memorial
Curitiba: Botanical Garden; Oscar Niemeyer Museum; Wire Opera House; Tanguá Park
Recife: Ricardo Brennand Institute=museum; Kahal Zur Israel Synagogue; Capela Dourada=worship
Manaus: Amazon Theatre=theatre; Mercado Adolpho Lisboa; Palácio Rio Negro
Salta: Cathedral; Museum of High Altitude Archaeology
Sucre: Casa de la Libertad=museum; Metropolitan Cathedral
