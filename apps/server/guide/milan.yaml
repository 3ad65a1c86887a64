name: Milan
aliases: [Milano]
country: IT
center: [45.4642, 9.19]
timeZone: Europe/Rome
currency: EUR
airports: [MXP, LIN, BGY]
getAround: transit
base: { name: Duomo, at: [45.465, 9.187] }
costs: { lunch: 20, dinner: 40, transitRide: 2.2, taxiKm: 1.4, room: 190 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Milan Cathedral, wiki: Milan Cathedral, at: [45.4642, 9.1916], area: Duomo, kind: worship, minutes: 120, hours: "09:00-19:00", fee: 26, indoor: false, kids: true, best: morning, note: "See the nave, then take the lift to walk among the spires on the roof." }
  - { name: The Last Supper, wiki: "Santa Maria delle Grazie, Milan", at: [45.466, 9.1709], area: Magenta, kind: gallery, minutes: 50, hours: "08:15-19:00", closed: [mon], fee: 15, indoor: true, kids: false, note: "Fifteen minutes with Leonardo's mural; tickets go months in advance." }
  - { name: Galleria Vittorio Emanuele II, wiki: Galleria Vittorio Emanuele II, at: [45.4656, 9.19], area: Duomo, kind: landmark, minutes: 25, fee: 0, indoor: true, kids: true, note: "Glass-vaulted arcade where people spin a heel on the mosaic bull." }
  - { name: Sforza Castle, wiki: Sforza Castle, at: [45.4703, 9.1791], area: Sempione, kind: castle, minutes: 110, hours: "10:00-17:30", closed: [mon], fee: 5, indoor: true, kids: true, note: "The courtyards are free; the museums hold Michelangelo's last Pietà." }
  - { name: Pinacoteca di Brera, wiki: Pinacoteca di Brera, at: [45.472, 9.188], area: Brera, kind: gallery, minutes: 120, hours: "08:30-19:00", closed: [mon], fee: 20, indoor: true, kids: false, note: "Mantegna's Dead Christ, Raphael's Marriage of the Virgin and Hayez's Kiss." }
  - { name: Navigli, wiki: Navigli, at: [45.4518, 9.1735], area: Navigli, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, best: sunset, note: "Follow the Naviglio Grande from the dock to the old washing stones." }
  - { name: La Scala, wiki: La Scala, at: [45.4675, 9.1892], area: Duomo, kind: theatre, minutes: 55, hours: "09:30-17:30", indoor: true, kids: false, note: "The museum lets you look from a box when no rehearsal is on." }
  - { name: Sempione Park, wiki: Parco Sempione, at: [45.473, 9.1765], area: Sempione, kind: park, minutes: 45, hours: "06:30-21:00", fee: 0, indoor: false, kids: true, note: "Lawns and a pond stretch from the castle to the Arch of Peace." }
  - { name: Basilica of Sant'Ambrogio, wiki: Basilica of Sant'Ambrogio, at: [45.4624, 9.1758], area: Magenta, kind: worship, minutes: 40, indoor: true, kids: false, note: "Brick Romanesque church with a golden altar and the saint in the crypt." }
  - { name: San Maurizio, wiki: San Maurizio al Monastero Maggiore, at: [45.4655, 9.1789], area: Magenta, kind: worship, minutes: 35, hours: "10:00-17:30", closed: [mon], indoor: true, kids: false, note: "Luini's frescoes cover every wall; go through to the nuns' choir." }
  - { name: Pinacoteca Ambrosiana, wiki: Biblioteca Ambrosiana, at: [45.4634, 9.1858], area: Duomo, kind: gallery, minutes: 85, hours: "10:00-18:00", closed: [wed], fee: 17, indoor: true, kids: false, note: "Leonardo's notebook pages, Caravaggio's fruit basket and a Raphael cartoon." }
  - { name: Brera, wiki: "Brera (district of Milan)", at: [45.4712, 9.1862], area: Brera, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "Cobbled lanes of perfumers and art suppliers around Via Fiori Chiari." }
  - { name: Museum of Science and Technology, wiki: Museo Nazionale Scienza e Tecnologia Leonardo da Vinci, at: [45.4628, 9.1706], area: Magenta, kind: museum, minutes: 160, hours: "09:30-17:00", closed: [mon], fee: 13, indoor: true, kids: true, note: "Models of Leonardo's machines, steam trains and a submarine." }
  - { name: Via Monte Napoleone, wiki: Via Monte Napoleone, at: [45.4683, 9.1953], area: Quadrilatero, kind: street, minutes: 40, fee: 0, indoor: false, kids: false, note: "The fashion houses' windows; return along traffic-free Via della Spiga." }
  - { name: Museo del Novecento, wiki: Museo del Novecento, at: [45.4634, 9.1903], area: Duomo, kind: gallery, minutes: 80, hours: "10:00-19:30", closed: [mon], indoor: true, kids: false, note: "Futurists and Fontana's neon, with a window on the cathedral." }
  - { name: Monumental Cemetery, wiki: Cimitero Monumentale di Milano, at: [45.486, 9.1785], area: Porta Nuova, kind: park, minutes: 70, hours: "08:00-18:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "Industrial dynasties competed in sculpture; find Campari's bronze Last Supper." }
  - { name: Piazza Gae Aulenti, wiki: Piazza Gae Aulenti, at: [45.4836, 9.19], area: Porta Nuova, kind: square, minutes: 25, fee: 0, indoor: false, kids: true, note: "Raised plaza with fountains under Italy's tallest spire." }
  - { name: Bosco Verticale, wiki: Bosco Verticale, at: [45.4856, 9.1905], area: Porta Nuova, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, note: "See the tree-covered towers from the meadows of the park below." }
  - { name: Fondazione Prada, wiki: Fondazione Prada, at: [45.4445, 9.205], area: Porta Romana, kind: gallery, minutes: 120, hours: "10:00-19:00", closed: [tue], fee: 15, indoor: true, kids: false, note: "New art in a distillery with a gold-leaf tower and a Wes Anderson café." }
  - { name: San Siro, wiki: San Siro, at: [45.4781, 9.124], area: San Siro, kind: landmark, minutes: 80, hours: "09:30-17:00", indoor: false, kids: true, note: "Tour the changing rooms of Milan and Inter; not on event days." }
  - { name: Villa Necchi Campiglio, wiki: Villa Necchi Campiglio, at: [45.4684, 9.2018], area: Quadrilatero, kind: museum, minutes: 70, hours: "10:00-18:00", closed: [mon, tue], fee: 15, indoor: true, kids: false, note: "A 1930s home with its furniture, wardrobes and garden pool intact." }
  - { name: Poldi Pezzoli Museum, wiki: Museo Poldi Pezzoli, at: [45.4686, 9.1917], area: Quadrilatero, kind: gallery, minutes: 65, hours: "10:00-18:00", closed: [tue], fee: 15, indoor: true, kids: false, note: "A collector's rooms of clocks, armour and Pollaiuolo's lady in profile." }
  - { name: San Bernardino alle Ossa, wiki: San Bernardino alle Ossa, at: [45.4623, 9.1956], area: Duomo, kind: worship, minutes: 20, hours: "09:30-17:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "A corridor on the right leads to a chapel patterned with skulls." }
  - { name: Columns of San Lorenzo, wiki: Colonne di San Lorenzo, at: [45.4582, 9.181], area: Navigli, kind: ruins, minutes: 30, fee: 0, indoor: false, kids: false, note: "Sixteen Roman columns stand before a domed late-antique basilica." }
  - { name: Triennale, wiki: Triennale di Milano, at: [45.4722, 9.1736], area: Sempione, kind: museum, minutes: 85, hours: "10:30-20:00", closed: [mon], indoor: true, kids: false, note: "Italian design from typewriters to sofas, plus changing shows." }
  - { name: Santa Maria presso San Satiro, wiki: Santa Maria presso San Satiro, at: [45.4627, 9.1878], area: Duomo, kind: worship, minutes: 15, closed: [mon], fee: 0, indoor: true, kids: false, note: "Bramante's deep choir turns out to be less than a metre thick." }
  - { name: Gallerie d'Italia, wiki: Gallerie di Piazza Scala, at: [45.4673, 9.1902], area: Duomo, kind: gallery, minutes: 75, hours: "09:30-19:30", closed: [mon], indoor: true, kids: false, note: "Canova reliefs and scenes of old Milan in a bank's marble halls." }
  - { name: Royal Palace, wiki: Royal Palace of Milan, at: [45.463, 9.1912], area: Duomo, kind: gallery, minutes: 80, hours: "10:00-19:30", closed: [mon], indoor: true, kids: false, note: "Hosts the city's biggest art exhibitions, each ticketed separately." }
  - { name: Arch of Peace, wiki: Porta Sempione, at: [45.4757, 9.1724], area: Sempione, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, best: sunset, note: "Begun for Napoleon and finished by Austria, now ringed by aperitivo bars." }
  - { name: Sant'Eustorgio, wiki: Basilica of Sant'Eustorgio, at: [45.454, 9.1813], area: Navigli, kind: worship, minutes: 40, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Shrine of the Magi, and the rainbow-scaled dome of the Portinari Chapel." }
  - { name: Bagatti Valsecchi Museum, wiki: Bagatti Valsecchi Museum, at: [45.4695, 9.195], area: Quadrilatero, kind: museum, minutes: 55, hours: "13:00-17:45", closed: [mon, tue], indoor: true, kids: false, note: "Two brothers' Renaissance fantasy home, down to the marble bathtub." }
  - { name: Pirelli HangarBicocca, wiki: HangarBicocca, at: [45.5205, 9.2195], area: Bicocca, kind: gallery, minutes: 80, hours: "10:30-20:30", closed: [mon, tue, wed], fee: 0, indoor: true, kids: false, note: "Kiefer's seven concrete towers fill a locomotive factory." }
  - { name: Montanelli Gardens, wiki: Giardini Pubblici Indro Montanelli, at: [45.4745, 9.2], area: Porta Venezia, kind: park, minutes: 40, hours: "06:30-21:00", fee: 0, indoor: false, kids: true, note: "The city's first public park, with playgrounds and a planetarium." }
  - { name: Modern Art Gallery, wiki: "Galleria d'Arte Moderna, Milan", at: [45.4725, 9.1997], area: Porta Venezia, kind: gallery, minutes: 65, hours: "10:00-17:30", closed: [mon], fee: 5, indoor: true, kids: false, note: "Segantini and Medardo Rosso in a neoclassical royal villa." }
  - { name: Natural History Museum, wiki: Museo Civico di Storia Naturale di Milano, at: [45.4727, 9.2023], area: Porta Venezia, kind: museum, minutes: 80, hours: "10:00-17:30", closed: [mon], fee: 5, indoor: true, kids: true, note: "Dinosaur skeletons and dozens of large habitat dioramas." }
  - { name: Piazza Mercanti, wiki: Piazza Mercanti, at: [45.4647, 9.1877], area: Duomo, kind: square, minutes: 15, fee: 0, indoor: false, kids: false, note: "The medieval commune's arcaded hall and well, a block from the cathedral." }
  - { name: Via Paolo Sarpi, wiki: "Chinatown, Milan", at: [45.4813, 9.1755], area: Porta Nuova, kind: street, minutes: 40, fee: 0, indoor: false, kids: false, note: "Chinatown's pedestrian spine, lined with dumpling windows." }
  - { name: Ca' Granda, wiki: Ca' Granda, at: [45.4602, 9.1945], area: Duomo, kind: landmark, minutes: 25, hours: "08:00-18:00", closed: [sat, sun], fee: 0, indoor: false, kids: false, note: "Filarete's Renaissance hospital cloisters now belong to the university." }
  - { name: MUDEC, wiki: "Museo delle Culture (Milan)", at: [45.4516, 9.1616], area: Navigli, kind: museum, minutes: 75, hours: "09:30-19:30", closed: [mon], indoor: true, kids: false, note: "World-culture collections and loan shows around a cloud-shaped glass court." }
  - { name: Armani/Silos, wiki: Armani/Silos, at: [45.4522, 9.1642], area: Navigli, kind: museum, minutes: 60, hours: "11:00-19:00", closed: [mon, tue], indoor: true, kids: false, note: "Decades of the designer's clothes on four floors of a granary." }
  - { name: Shoah Memorial, wiki: Memoriale della Shoah, at: [45.4882, 9.2082], area: Centrale, kind: museum, minutes: 70, hours: "10:00-16:00", closed: [fri], indoor: true, kids: false, note: "The hidden platform under Centrale from which deportation trains left." }
foodAreas:
  - { name: Brera, at: [45.472, 9.186], note: "Saffron risotto and veal cutlet at pavement tables." }
  - { name: the Navigli, at: [45.452, 9.174], note: "Canal-side aperitivo and osterias." }
  - { name: the Duomo quarter, at: [45.4658, 9.1925], note: "Fried panzerotti and quick lunch bars behind the Galleria." }
  - { name: Porta Venezia, at: [45.476, 9.207], note: "Eritrean platters, pizza and wine bars." }
  - { name: Isola, at: [45.488, 9.188], note: "Neighbourhood trattorias behind the towers." }
  - { name: Chinatown, at: [45.4813, 9.1755], note: "Dumplings and hand-pulled noodles." }
  - { name: Porta Romana, at: [45.451, 9.203], note: "Lombard cooking where residents eat." }
  - { name: Magenta, at: [45.4657, 9.176], note: "Historic pastry shops and panini bars." }
dayTrips:
  - { name: Varenna, wiki: Varenna, at: [46.01, 9.2833], mode: rail, travelMinutes: 65, minutes: 360, fare: 15, closed: [], note: "Lake Como villa gardens, with a short ferry hop to Bellagio." }
  - { name: Bergamo, wiki: Bergamo, at: [45.7038, 9.6628], mode: rail, travelMinutes: 50, minutes: 300, fare: 12, fee: 0, closed: [], note: "A funicular reaches the walled upper town and the Colleoni Chapel." }
  - { name: Verona, wiki: Verona, at: [45.439, 10.9944], mode: rail, travelMinutes: 75, minutes: 360, fare: 45, fee: 12, closed: [mon], note: "The Roman arena, Piazza delle Erbe and a castle bridge on the Adige." }
  - { name: Certosa di Pavia, wiki: Certosa di Pavia, at: [45.257, 9.148], mode: rail, travelMinutes: 45, minutes: 150, fare: 8, closed: [mon], note: "The dukes' marble-fronted monastery; check hours, as it may shut at midday." }
tips:
  - "Last Supper tickets are released in three-month batches and go within days."
  - "Tap a contactless card on the metro, trams and buses."
  - "The M4 metro links Linate with the centre in about 15 minutes; Malpensa is an hour by train."
  - "Cover shoulders and knees for the cathedral."
  - "Aperitivo runs from about 18:00, and the drink's price includes snacks."
  - "Room prices soar in April's design week and the fashion weeks."
  - "Most museums close on Monday."
  - "Tram 1 crosses the centre in wooden cars from the 1920s for a normal fare."
  - "Refuse bracelets and pigeon feed pressed on you in Piazza del Duomo."
  - "Many restaurants shut for the middle weeks of August."
