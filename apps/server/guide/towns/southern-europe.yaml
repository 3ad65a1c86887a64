# A sight is [name, latitude, longitude, kind, minutes, note, English Wikipedia title if known, { hours, months } if limited].
- name: Bilbao
  country: ES
  center: [43.262, -2.930]
  food: "Pintxos, one or two in each bar."
  tip: "The Guggenheim closes on most Mondays outside summer."
  sights:
    - [Guggenheim Museum Bilbao, 43.2687, -2.934, gallery, 150, "Gehry's titanium curves and Serra's steel spirals.", "Guggenheim_Museum_Bilbao"]
    - [Casco Viejo, 43.258, -2.924, neighbourhood, 70, "The seven old streets and the arcades of Plaza Nueva.", "Casco_Viejo"]
    - [Bilbao Fine Arts Museum, 43.266, -2.938, gallery, 80, "Spanish masters and Basque moderns."]
    - [Mercado de la Ribera, 43.2555, -2.924, market, 40, "An Art Deco hall on the river.", "Mercado_de_la_Ribera"]
    - [Artxanda Funicular, 43.269, -2.926, viewpoint, 50, "Three minutes up to a view of the valley.", "Artxanda_Funicular"]
    - [Azkuna Zentroa, 43.2597, -2.937, landmark, 25, "A wine store remade with forty-three different columns.", "Azkuna_Zentroa"]
- name: Bologna
  country: IT
  center: [44.494, 11.343]
  food: "Tagliatelle al ragù, tortellini in broth and mortadella."
  tip: "Porticoes cover most pavements, so rain hardly matters."
  sights:
    - [Piazza Maggiore, 44.4938, 11.343, square, 35, "Medieval palaces and the Neptune fountain."]
    - [San Petronio, 44.4928, 11.3432, worship, 40, "A huge half-clad basilica with a meridian line."]
    - [Archiginnasio of Bologna, 44.492, 11.3434, museum, 45, "The old university and its wooden anatomy theatre.", "Archiginnasio_of_Bologna"]
    - [Two Towers, 44.4942, 11.3467, landmark, 20, "The leaning pair at the head of Via Rizzoli."]
    - [Santo Stefano, 44.492, 11.349, worship, 45, "A cluster of early churches and cloisters."]
    - [Quadrilatero, 44.4935, 11.345, market, 45, "Lanes of pasta makers, fishmongers and ham."]
    - [Sanctuary of the Madonna di San Luca, 44.479, 11.298, viewpoint, 100, "At the top of a portico nearly four kilometres long."]
    - [Pinacoteca Nazionale, 44.498, 11.3535, gallery, 80, "Raphael, the Carracci and Guido Reni."]
- name: Coimbra
  country: PT
  center: [40.209, -8.428]
  food: "Roast suckling pig and goat stewed in wine."
  tip: "The Joanina library admits small groups at fixed times."
  sights:
    - [University of Coimbra, 40.2075, -8.426, palace, 120, "A royal palace turned university, with the baroque Joanina library.", "University_of_Coimbra"]
    - [Old Cathedral of Coimbra, 40.2088, -8.427, worship, 35, "A Romanesque church built like a fort."]
    - [Monastery of the Holy Cross, 40.211, -8.429, worship, 35, "The tombs of Portugal's first two kings."]
    - [Machado de Castro National Museum, 40.209, -8.4255, museum, 80, "Sculpture above Roman vaults.", "Machado_de_Castro_National_Museum"]
    - [Botanical Garden, 40.205, -8.421, garden, 50, "Terraces and a bamboo grove by the aqueduct."]
    - [Monastery of Santa Clara-a-Velha, 40.2027, -8.433, ruins, 45, "A Gothic convent dug out of the river's silt.", "Monastery_of_Santa_Clara-a-Velha"]
- name: Córdoba
  aliases: [Cordova]
  country: ES
  center: [37.883, -4.779]
  food: "Salmorejo, oxtail and fried aubergine with cane honey."
  tip: "Summer afternoons pass 40 °C, so see things before noon."
  sights:
    - [Mosque–Cathedral of Córdoba, 37.879, -4.7797, worship, 100, "A forest of striped arches with a cathedral built inside it.", "Mosque–Cathedral_of_Córdoba"]
    - [Judería, 37.8797, -4.783, neighbourhood, 60, "Whitewashed lanes and a small medieval synagogue."]
    - [Alcázar de los Reyes Cristianos, 37.8767, -4.782, castle, 70, "Towers, Roman mosaics and long water gardens.", "Alcázar_de_los_Reyes_Cristianos"]
    - [Roman bridge of Córdoba, 37.877, -4.778, landmark, 30, "Cross to the Calahorra tower and look back.", "Roman_bridge_of_Córdoba"]
    - [Palacio de Viana, 37.8885, -4.774, garden, 70, "Twelve planted courtyards."]
    - [Medina Azahara, 37.886, -4.867, ruins, 150, "The caliph's ruined palace city, reached by shuttle bus."]
- name: Funchal
  country: PT
  center: [32.649, -16.908]
  food: "Scabbard fish with banana, and beef on laurel skewers."
  tip: "The hills are often in cloud and much cooler than the shore."
  sights:
    - [Monte Palace Tropical Garden, 32.675, -16.902, garden, 130, "Take the cable car up, and a wicker toboggan part of the way down."]
    - [Zona Velha, 32.648, -16.901, neighbourhood, 50, "Painted doors along Rua de Santa Maria."]
    - [Mercado dos Lavradores, 32.6487, -16.904, market, 35, "Flowers and fish; ask the price of fruit first.", "Mercado_dos_Lavradores"]
    - [Madeira Botanical Garden, 32.662, -16.895, garden, 80, "Patterned beds high above the harbour.", "Madeira_Botanical_Garden"]
    - [Cathedral of Funchal, 32.6482, -16.908, worship, 25, "A ceiling of island cedar inlaid in Moorish style.", "Cathedral_of_Funchal"]
    - [Blandy's Wine Lodge, 32.6477, -16.911, museum, 60, "Madeira ageing in warm lofts, with a tasting."]
- name: Genoa
  aliases: [Genova]
  country: IT
  center: [44.408, 8.933]
  food: "Pesto, focaccia and farinata."
  tip: "Public lifts and funiculars run on a bus ticket."
  sights:
    - [Via Garibaldi, 44.411, 8.933, street, 90, "Merchant palaces, three of them museums."]
    - [Aquarium of Genoa, 44.41, 8.9265, aquarium, 150, "Dolphins, sharks and manatees in the old port.", "Aquarium_of_Genoa"]
    - [Genoa Cathedral, 44.4077, 8.9315, worship, 35, "A striped front among the narrow caruggi."]
    - [Piazza De Ferrari, 44.407, 8.934, square, 25, "The fountain and the Doge's Palace.", "Piazza_De_Ferrari"]
    - [Spianata Castelletto, 44.4135, 8.933, viewpoint, 30, "An Art Nouveau lift to a view of slate roofs."]
    - [Boccadasse, 44.39, 8.973, neighbourhood, 60, "A pastel fishing cove at the end of the promenade.", Boccadasse]
- name: Granada
  country: ES
  center: [37.176, -3.598]
  food: "A tapa comes free with each drink."
  tip: "Alhambra tickets sell out weeks ahead, and you must show your passport."
  sights:
    - [Alhambra, 37.177, -3.59, palace, 210, "The Nasrid palaces, entered only at the time on your ticket.", Alhambra]
    - [Albaicín, 37.181, -3.595, neighbourhood, 80, "The steep white lanes of the Moorish town.", Albaicín]
    - [Mirador de San Nicolás, 37.181, -3.5927, viewpoint, 30, "The Alhambra against the Sierra Nevada."]
    - [Royal Chapel of Granada, 37.1763, -3.5987, worship, 45, "The tombs of Isabella and Ferdinand."]
    - [Granada Cathedral, 37.1765, -3.5995, worship, 45, "A white Renaissance nave beside the old silk market.", "Granada_Cathedral"]
    - [Sacromonte, 37.182, -3.585, neighbourhood, 70, "Cave houses, and flamenco at night.", Sacromonte]
    - [Carrera del Darro, 37.178, -3.593, street, 30, "A riverside lane with an eleventh-century bath house."]
- name: Kotor
  country: ME
  center: [42.425, 18.771]
  food: "Mussels from the bay, and smoked ham."
  tip: "Climb the walls early, before the heat and the cruise ships."
  sights:
    - [Old town of Kotor, 42.425, 18.7705, neighbourhood, 70, "Venetian squares inside the walls."]
    - [Castle of San Giovanni, 42.4225, 18.775, viewpoint, 120, "About 1,350 steps to a view of the bay."]
    - [Kotor Cathedral, 42.4242, 18.7715, worship, 30, "Romanesque, with a treasury upstairs.", "Kotor_Cathedral"]
    - [Maritime Museum, 42.425, 18.7714, museum, 40, "The bay's captains and their ships."]
    - [Perast, 42.4865, 18.699, neighbourhood, 120, "Baroque palaces, and boats to Our Lady of the Rocks.", Perast]
- name: Málaga
  country: ES
  center: [36.720, -4.420]
  food: "Fried fish, sardines on skewers and sweet wine."
  tip: "Several museums are free late on Sunday afternoon."
  sights:
    - [Alcazaba of Málaga, 36.721, -4.416, castle, 80, "A Moorish palace fort above the Roman theatre.", "Alcazaba_of_Málaga"]
    - [Museo Picasso Málaga, 36.7217, -4.4184, gallery, 80, "Works from the painter's family, in the town of his birth.", "Museo_Picasso_Málaga"]
    - [Málaga Cathedral, 36.72, -4.42, worship, 45, "Known as the one-armed lady for its unfinished tower."]
    - [Gibralfaro, 36.7235, -4.411, viewpoint, 60, "Ramparts above the port and the bullring.", Gibralfaro]
    - [Mercado de Atarazanas, 36.7184, -4.424, market, 40, "A morning market behind a Nasrid gate."]
    - [La Malagueta, 36.719, -4.408, beach, 80, "The town beach, past the palm walk of the port."]
- name: Palermo
  country: IT
  center: [38.116, 13.361]
  food: "Arancine, panelle and pasta with sardines."
  tip: "Churches ask for covered shoulders, and many close over lunch."
  sights:
    - [Palazzo dei Normanni, 38.111, 13.353, palace, 100, "The gold mosaics of the Palatine Chapel.", "Palazzo_dei_Normanni"]
    - [Palermo Cathedral, 38.1144, 13.356, worship, 60, "Royal tombs and a walk on the roof.", "Palermo_Cathedral"]
    - [Ballarò, 38.111, 13.361, market, 50, "The loudest of the street markets."]
    - [Quattro Canti, 38.1157, 13.3615, square, 30, "A baroque crossroads beside the Pretoria fountain."]
    - [Martorana, 38.1148, 13.363, worship, 30, "Byzantine mosaics next to San Cataldo's red domes."]
    - [Teatro Massimo, 38.12, 13.357, theatre, 45, "Tours of Italy's largest opera house.", "Teatro_Massimo"]
    - [Monreale Cathedral, 38.082, 13.292, worship, 100, "Walls of mosaic and a carved cloister, in the hills.", "Monreale_Cathedral"]
- name: Pisa
  country: IT
  center: [43.718, 10.400]
  food: "Chickpea cecina and Tuscan soups, away from the tower."
  tip: "The tower is climbed at booked times, and not by children under eight."
  sights:
    - [Leaning Tower of Pisa, 43.723, 10.3966, viewpoint, 60, "A tilting spiral stair to the bells.", "Leaning_Tower_of_Pisa"]
    - [Pisa Cathedral, 43.7233, 10.3958, worship, 60, "Romanesque arcades, with the echoing baptistery opposite.", "Pisa_Cathedral"]
    - [Camposanto, 43.724, 10.395, landmark, 35, "A marble cloister with the Triumph of Death."]
    - [Piazza dei Cavalieri, 43.7195, 10.4, square, 20, "Vasari's decorated front for the knights' palace."]
    - [Borgo Stretto, 43.7175, 10.402, street, 30, "Arcaded shops leading to the Arno."]
    - [Santa Maria della Spina, 43.7153, 10.3963, worship, 15, "A tiny pinnacled church on the river wall.", "Santa_Maria_della_Spina"]
- name: Rhodes
  aliases: [Ródos]
  country: GR
  center: [36.444, 28.226]
  food: "Chickpea fritters and grilled octopus."
  tip: "The old town is paved with pebbles, so wear flat shoes."
  sights:
    - [Palace of the Grand Master, 36.4457, 28.224, castle, 80, "The knights' citadel, rebuilt with ancient mosaic floors."]
    - [Street of the Knights, 36.445, 28.226, street, 30, "The inns of the order, nation by nation."]
    - [Archaeological Museum of Rhodes, 36.4447, 28.2275, museum, 70, "Marble figures in the knights' hospital.", "Archaeological_Museum_of_Rhodes"]
    - [Mandraki Harbour, 36.45, 28.226, landmark, 40, "Windmills and two bronze deer at the entrance."]
    - [Acropolis of Rhodes, 36.44, 28.211, ruins, 60, "A stadium and a temple of Apollo on the hill.", "Acropolis_of_Rhodes"]
    - [Elli Beach, 36.455, 28.222, beach, 90, "Clear water and a diving platform."]
- name: San Sebastián
  aliases: [Donostia, Donostia / San Sebastián]
  country: ES
  center: [43.321, -1.985]
  food: "Pintxos in the old town; order the hot ones from the board."
  tip: "La Concha nearly vanishes at high tide, so check the table."
  sights:
    - [La Concha, 43.3165, -1.988, beach, 90, "A sheltered bay with a white-railed promenade."]
    - [Parte Vieja, 43.3237, -1.985, neighbourhood, 70, "Bars door to door around the old bullring square."]
    - [Monte Igueldo, 43.3215, -2.009, viewpoint, 70, "A wooden funicular to an old funfair above the bay."]
    - [Urgull, 43.325, -1.989, park, 60, "Wooded paths up to the fort.", Urgull]
    - [Comb of the Wind, 43.3217, -2.0055, landmark, 25, "Chillida's iron sculptures in the surf.", "The_Comb_of_the_Wind"]
    - [San Telmo Museoa, 43.325, -1.9848, museum, 70, "Basque life in a former convent.", "San_Telmo_Museoa"]
- name: Santiago de Compostela
  country: ES
  center: [42.880, -8.544]
  food: "Octopus, scallops and almond cake."
  tip: "Bags are not allowed in the cathedral, and its Portico needs a booking."
  sights:
    - [Santiago de Compostela Cathedral, 42.8806, -8.5445, worship, 100, "The end of the Camino, with the giant censer.", "Santiago_de_Compostela_Cathedral"]
    - [Praza do Obradoiro, 42.8805, -8.5458, square, 30, "Where pilgrims arrive and lie down on the stones."]
    - [Mercado de Abastos, 42.88, -8.5412, market, 40, "Granite halls of seafood and cheese, in the morning."]
    - [Alameda Park, 42.877, -8.549, park, 40, "The classic view of the towers."]
    - [Monastery of San Martiño Pinario, 42.882, -8.5445, worship, 45, "A gilded baroque altarpiece and carved stalls.", "Monastery_of_San_Martiño_Pinario"]
    - [Museum of the Galician People, 42.8828, -8.539, museum, 60, "Crafts and boats around a triple spiral stair."]
- name: Siena
  country: IT
  center: [43.3185, 11.3315]
  food: "Hand-rolled pici, wild boar and panforte."
  tip: "The Palio packs the town on 2 July and 16 August."
  sights:
    - [Piazza del Campo, 43.3184, 11.3316, square, 40, "The sloping shell where the Palio is run."]
    - [Siena Cathedral, 43.3177, 11.329, worship, 100, "Striped marble, an inlaid floor and the Piccolomini Library.", "Siena_Cathedral"]
    - [Palazzo Pubblico, 43.318, 11.3323, palace, 80, "Lorenzetti's frescoes, and the Torre del Mangia to climb."]
    - [Santa Maria della Scala, 43.3168, 11.3287, museum, 70, "A frescoed medieval hospital."]
    - [Basilica of San Domenico, 43.3197, 11.327, worship, 30, "Saint Catherine's church, facing the cathedral across a valley."]
    - [Fortezza Medicea, 43.322, 11.323, viewpoint, 30, "A rampart walk with the hills beyond."]
- name: Sorrento
  country: IT
  center: [40.626, 14.376]
  food: "Gnocchi with tomato and mozzarella, then limoncello."
  tip: "Boats to Capri and trains to Pompeii fill early in summer."
  sights:
    - [Old town of Sorrento, 40.626, 14.373, neighbourhood, 70, "Lanes of lemon and inlay shops off Piazza Tasso."]
    - [Villa Comunale, 40.628, 14.3735, viewpoint, 30, "A clifftop terrace facing Vesuvius, beside a cloister."]
    - [Marina Grande, 40.628, 14.366, neighbourhood, 60, "The fishing harbour, with tables by the water."]
    - [Bagni della Regina Giovanna, 40.6335, 14.351, nature, 100, "A rock pool under the ruins of a Roman villa."]
    - [Museo Correale, 40.6295, 14.381, museum, 60, "Porcelain and paintings in a citrus garden."]
- name: Split
  country: HR
  center: [43.508, 16.440]
  food: "Grilled fish, black risotto and pašticada in a konoba."
  tip: "Island boats leave from beside the bus station; book fast ones ahead in summer."
  sights:
    - [Diocletian's Palace, 43.5083, 16.44, ruins, 100, "A Roman emperor's palace that became the town; see the cellars.", "Diocletian's_Palace"]
    - [Cathedral of Saint Domnius, 43.508, 16.4405, worship, 45, "His mausoleum, with a bell tower to climb.", "Cathedral_of_Saint_Domnius"]
    - [Marjan, 43.509, 16.42, park, 100, "Pine woods, chapels and views of the islands."]
    - [Riva, 43.5077, 16.4375, street, 30, "The palm-lined waterfront."]
    - [Meštrović Gallery, 43.5047, 16.418, gallery, 60, "The sculptor's villa by the sea."]
    - [Bačvice, 43.502, 16.447, beach, 80, "Shallow sand where locals play picigin."]
- name: Thessaloniki
  aliases: [Salonica]
  country: GR
  center: [40.633, 22.943]
  food: "Meze in Ladadika, and bougatsa in the morning."
  tip: "Take a bus up to the walls and walk back down."
  sights:
    - [White Tower of Thessaloniki, 40.6264, 22.9484, castle, 50, "The city's history, floor by floor, on the seafront.", "White_Tower_of_Thessaloniki"]
    - [Archaeological Museum of Thessaloniki, 40.625, 22.954, museum, 90, "The gold of Macedon.", "Archaeological_Museum_of_Thessaloniki"]
    - [Rotunda, 40.6333, 22.953, ruins, 45, "A Roman dome with early mosaics, by the Arch of Galerius."]
    - [Ano Poli, 40.641, 22.958, neighbourhood, 90, "Ottoman houses under the Byzantine walls."]
    - [Hagios Demetrios, 40.639, 22.948, worship, 35, "The patron saint's basilica and its crypt.", "Hagios_Demetrios"]
    - [Aristotelous Square, 40.632, 22.941, square, 40, "Arcades open to the sea, beside the food markets.", "Aristotelous_Square"]
    - [Museum of Byzantine Culture, 40.624, 22.955, museum, 70, "Icons, mosaics and painted tombs.", "Museum_of_Byzantine_Culture"]
- name: Toledo
  country: ES
  center: [39.858, -4.024]
  food: "Partridge, pork stew and marzipan."
  tip: "Public escalators save the climb from the lower town."
  sights:
    - [Toledo Cathedral, 39.857, -4.024, worship, 90, "Gothic splendour, with El Grecos in the sacristy.", "Toledo_Cathedral"]
    - [Alcázar of Toledo, 39.858, -4.0206, castle, 70, "The fortress on the summit, now the army museum."]
    - [Church of Santo Tomé, 39.8566, -4.028, worship, 25, "El Greco's Burial of the Count of Orgaz."]
    - [Monastery of San Juan de los Reyes, 39.858, -4.0317, worship, 40, "A lacy two-storey cloister.", "Monastery_of_San_Juan_de_los_Reyes"]
    - [Synagogue of Santa María la Blanca, 39.857, -4.0303, worship, 25, "White horseshoe arches in the Jewish quarter.", "Synagogue_of_Santa_María_la_Blanca"]
    - [Mirador del Valle, 39.851, -4.022, viewpoint, 35, "The whole city inside the bend of the Tagus."]
- name: Turin
  aliases: [Torino]
  country: IT
  center: [45.070, 7.686]
  food: "Agnolotti, vitello tonnato and a generous aperitivo."
  tip: "Book the Egyptian Museum and the Mole's lift ahead."
  sights:
    - [Museo Egizio, 45.0684, 7.6843, museum, 150, "One of the great Egyptian collections outside Cairo.", "Museo_Egizio"]
    - [Mole Antonelliana, 45.069, 7.693, museum, 120, "A cinema museum with a glass lift through the dome.", "Mole_Antonelliana"]
    - [Royal Palace of Turin, 45.0727, 7.686, palace, 120, "Savoy state rooms, the armoury and the chapel of the Shroud.", "Royal_Palace_of_Turin"]
    - [Piazza San Carlo, 45.0677, 7.6826, square, 30, "Arcades and old cafés serving bicerin."]
    - [Porta Palazzo, 45.077, 7.684, market, 45, "A very large open-air market, in the morning."]
    - [Parco del Valentino, 45.055, 7.686, park, 60, "Along the Po to a mock medieval village.", "Parco_del_Valentino"]
    - [Monte dei Cappuccini, 45.0597, 7.697, viewpoint, 30, "The city with the Alps behind it."]
- name: Valletta
  country: MT
  center: [35.898, 14.512]
  food: "Rabbit stew, pastizzi and fresh fish."
  tip: "Buses for the whole island leave from outside the city gate."
  sights:
    - [Saint John's Co-Cathedral, 35.8978, 14.5126, worship, 80, "A gilded nave and Caravaggio's Beheading of Saint John.", "Saint_John's_Co-Cathedral"]
    - [Upper Barrakka Gardens, 35.895, 14.512, viewpoint, 40, "The Grand Harbour, with a cannon fired at noon."]
    - [Grandmaster's Palace, 35.899, 14.514, palace, 80, "State rooms and the knights' armoury."]
    - [Fort Saint Elmo, 35.902, 14.5188, castle, 90, "The sieges of 1565 and of the Second World War."]
    - [National Museum of Archaeology, 35.8975, 14.511, museum, 60, "Figures from the islands' prehistoric temples."]
    - [Birgu, 35.888, 14.522, neighbourhood, 90, "The knights' first town, across the harbour.", Birgu]
- name: Verona
  country: IT
  center: [45.441, 10.996]
  food: "Risotto with Amarone, and wines of the Valpolicella."
  tip: "On summer opera days the Arena closes early to visitors."
  sights:
    - [Verona Arena, 45.439, 10.9944, ruins, 60, "A Roman amphitheatre that still stages opera.", "Verona_Arena"]
    - [Piazza delle Erbe, 45.443, 10.997, square, 50, "Frescoed houses and the Lamberti tower on the old forum."]
    - [Castelvecchio, 45.44, 10.988, castle, 80, "A brick castle and bridge, with galleries by Carlo Scarpa."]
    - [Juliet's House, 45.442, 10.9987, landmark, 25, "The much-visited courtyard and balcony."]
    - [Castel San Pietro, 45.4478, 11.003, viewpoint, 45, "Cross the Roman bridge and climb for the view."]
    - [Basilica of San Zeno, 45.4425, 10.979, worship, 45, "Bronze doors and Mantegna's altarpiece."]
    - [Giardino Giusti, 45.443, 11.007, garden, 45, "Renaissance cypresses and a box maze."]
- name: Lucca
  country: IT
  center: [43.843, 10.504]
  food: "Tordelli with meat sauce, and buccellato."
  tip: "Bicycles for the walls are hired by the hour near the gates."
  sights:
    - [Walls of Lucca, 43.8395, 10.5025, park, 80, "Four kilometres of tree-lined ramparts.", "Walls of Lucca"]
    - [Piazza dell'Anfiteatro, 43.8454, 10.5061, square, 30, "Houses in the oval of a Roman arena.", "Piazza dell'Anfiteatro"]
    - [Guinigi Tower, 43.8437, 10.507, viewpoint, 40, "Oaks grow on its roof.", "Torre Guinigi"]
    - [Lucca Cathedral, 43.8407, 10.506, worship, 45, "The Holy Face and Ilaria's tomb.", "Lucca Cathedral"]
    - [San Michele in Foro, 43.8431, 10.5027, worship, 25, "Tiers of columns, no two alike.", "San Michele in Foro"]
    - [Palazzo Pfanner, 43.8458, 10.503, garden, 40, "Statues and lemon trees under the walls.", "Palazzo Pfanner", { months: [4, 5, 6, 7, 8, 9, 10, 11] }]
    - [Puccini Museum, 43.8432, 10.5012, museum, 45, "The composer's birthplace."]
- name: San Gimignano
  country: IT
  center: [43.468, 11.043]
  food: "Wild boar, saffron and Vernaccia."
  tip: "Coaches leave by five, and the evening is quiet."
  sights:
    - [Piazza della Cisterna, 43.4675, 11.0438, square, 35, "A well among tower houses.", "Piazza della Cisterna"]
    - [Collegiate Church, 43.4678, 11.0427, worship, 45, "Walls covered in frescoes.", "Collegiata di Santa Maria Assunta, San Gimignano"]
    - [Torre Grossa, 43.4674, 11.0431, viewpoint, 60, "The tallest tower, above the civic museum.", "Torre Grossa"]
    - [Rocca di Montestaffoli, 43.4678, 11.0408, park, 30, "A ruined fort with a view of the towers."]
    - [Sant'Agostino, 43.4708, 11.0417, worship, 25, "Gozzoli's life of the saint.", "Sant'Agostino, San Gimignano"]
- name: Assisi
  country: IT
  center: [43.071, 12.615]
  food: "Strangozzi with truffle."
  tip: "The station is in the plain, with a bus up; cover shoulders and knees for the churches."
  sights:
    - [Basilica of Saint Francis, 43.0747, 12.6055, worship, 100, "Two churches frescoed by Giotto and Cimabue.", "Basilica of Saint Francis of Assisi"]
    - [Temple of Minerva, 43.0713, 12.6148, landmark, 30, "A Roman front on the main square.", "Temple of Minerva, Assisi"]
    - [Basilica of Saint Clare, 43.0689, 12.617, worship, 30, "The crucifix that spoke to Francis.", "Basilica di Santa Chiara"]
    - [Rocca Maggiore, 43.0732, 12.615, castle, 55, "A fortress over the valley."]
    - [Eremo delle Carceri, 43.0633, 12.652, worship, 65, "A hermitage in oak woods.", "Eremo delle Carceri"]
    - [Santa Maria degli Angeli, 43.058, 12.5803, worship, 40, "A vast church round a tiny chapel.", "Basilica of Santa Maria degli Angeli"]
- name: Matera
  country: IT
  center: [40.667, 16.607]
  food: "Durum bread, and fried dried peppers."
  tip: "The Sassi are all steps, so pack light."
  sights:
    - [Sasso Caveoso, 40.6635, 16.6125, neighbourhood, 100, "Homes dug into the side of a ravine.", "Sassi di Matera"]
    - [Casa Grotta, 40.6641, 16.6133, museum, 30, "A cave furnished as it was in the 1950s."]
    - [Matera Cathedral, 40.6668, 16.6113, worship, 35, "On the spur between the two Sassi.", "Matera Cathedral"]
    - [Palombaro Lungo, 40.667, 16.6066, museum, 30, "A great cistern under the square."]
    - [Belvedere di Murgia Timone, 40.664, 16.6178, viewpoint, 80, "The town from across the gorge."]
    - [Sasso Barisano, 40.6685, 16.609, neighbourhood, 60, "Carved fronts and rock churches."]
- name: Lecce
  country: IT
  center: [40.353, 18.172]
  food: "Pasticciotto, and orecchiette with turnip tops."
  tip: "Much closes from one to four; one ticket covers the main churches."
  sights:
    - [Basilica of Santa Croce, 40.3547, 18.1733, worship, 40, "The most crowded of Baroque fronts.", "Basilica di Santa Croce (Lecce)"]
    - [Lecce Cathedral, 40.3517, 18.1694, worship, 50, "On an enclosed square, with a lift up its tower.", "Lecce Cathedral"]
    - [Piazza Sant'Oronzo, 40.3527, 18.1726, square, 30, "Half a Roman arena in the main square."]
    - [Museo Faggiano, 40.3497, 18.1723, museum, 45, "Two thousand years found while mending a drain.", "Museo Faggiano"]
    - [Castle of Charles V, 40.352, 18.1752, castle, 50, "A Spanish fortress.", "Castle of Charles V"]
- name: Bari
  country: IT
  center: [41.126, 16.869]
  food: "Focaccia, raw seafood and panzerotti."
  tip: "Trains reach Polignano a Mare in half an hour."
  sights:
    - [Basilica of Saint Nicholas, 41.1303, 16.8702, worship, 45, "His relics draw pilgrims from east and west.", "Basilica of Saint Nicholas, Bari"]
    - [Bari Vecchia, 41.1278, 16.8715, neighbourhood, 80, "Women shape orecchiette in the lanes."]
    - [Swabian Castle, 41.128, 16.8663, castle, 55, "Frederick II's fortress.", "Castello Normanno-Svevo (Bari)"]
    - [Bari Cathedral, 41.1286, 16.8688, worship, 35, "Plain Romanesque over early mosaics.", "Bari Cathedral"]
    - [Lungomare, 41.1225, 16.878, street, 40, "The sea front and the fishermen's pier."]
- name: Syracuse
  country: IT
  center: [37.064, 15.292]
  food: "Sea urchin pasta and almond granita."
  tip: "Greek plays are staged in the theatre in May and June."
  sights:
    - [Neapolis Archaeological Park, 37.0757, 15.276, ruins, 130, "The Greek theatre and the Ear of Dionysius.", "Greek Theatre of Syracuse"]
    - [Syracuse Cathedral, 37.0596, 15.2935, worship, 45, "The columns of Athena's temple stand in its walls.", "Cathedral of Syracuse"]
    - [Ortygia Market, 37.065, 15.293, market, 40, "Morning stalls beside the Temple of Apollo."]
    - [Fountain of Arethusa, 37.0573, 15.2929, landmark, 25, "Papyrus in a spring by the sea.", "Fountain of Arethusa"]
    - [Castello Maniace, 37.0536, 15.2953, castle, 45, "At the tip of the island.", "Castello Maniace"]
    - [Paolo Orsi Museum, 37.0764, 15.2864, museum, 95, "Greek Sicily's finds.", "Museo archeologico regionale Paolo Orsi"]
- name: Catania
  country: IT
  center: [37.503, 15.087]
  food: "Pasta alla Norma and arancini."
  tip: "Etna is cold at the top even in August, and takes most of a day."
  sights:
    - [Piazza del Duomo, 37.5025, 15.0872, square, 45, "A lava elephant before the cathedral.", "Piazza del Duomo, Catania"]
    - [La Pescheria, 37.5016, 15.0865, market, 40, "The loud morning fish market."]
    - [Monastery of San Nicolò l'Arena, 37.5037, 15.0803, palace, 80, "A vast Benedictine house built on lava.", "Monastery of San Nicolò l'Arena"]
    - [Via Etnea, 37.509, 15.086, street, 50, "The main street, aimed at the volcano."]
    - [Roman Theatre, 37.5029, 15.0837, ruins, 35, "Hidden among houses."]
    - [Etna Silvestri Craters, 37.699, 15.004, nature, 180, "Cinder cones by the cable car station."]
- name: Ronda
  country: ES
  center: [36.742, -5.166]
  food: "Oxtail stew and mountain wines."
  tip: "The bridge is best seen from below, late in the day."
  sights:
    - [Puente Nuevo, 36.7407, -5.1659, landmark, 45, "A bridge a hundred metres above the gorge.", "Puente Nuevo"]
    - [Ronda Bullring, 36.7423, -5.167, museum, 55, "One of the oldest in Spain.", "Plaza de Toros de Ronda"]
    - [Arab Baths, 36.7388, -5.1628, ruins, 35, "Star-shaped skylights of the 13th century."]
    - [Mondragón Palace, 36.7378, -5.167, museum, 45, "Mudéjar courtyards on the cliff."]
    - [Alameda del Tajo, 36.744, -5.168, park, 30, "Balconies over the drop."]
    - [Casa del Rey Moro, 36.7398, -5.1643, garden, 45, "Steps cut down to the river."]
- name: Cádiz
  country: ES
  center: [36.531, -6.297]
  food: "Fried fish, shrimp fritters and sherry."
  tip: "Carnival, in February, fills every room."
  sights:
    - [Cádiz Cathedral, 36.529, -6.2953, worship, 60, "A golden dome by the sea.", "Cádiz Cathedral"]
    - [Tavira Tower, 36.532, -6.2983, viewpoint, 45, "A camera obscura in a merchant's lookout."]
    - [Mercado Central, 36.5307, -6.299, market, 45, "Tuna and tapas stalls."]
    - [La Caleta, 36.5305, -6.306, beach, 60, "A cove between two forts.", "La Caleta, Spain"]
    - [Museum of Cádiz, 36.535, -6.2963, museum, 65, "Phoenician sarcophagi and Zurbarán.", "Museum of Cádiz"]
    - [Parque Genovés, 36.536, -6.304, park, 35, "Clipped trees on the sea wall."]
- name: Girona
  country: ES
  center: [41.983, 2.824]
  food: "Xuixo pastries and Catalan sea-and-mountain dishes."
  tip: "The old town is full of steps; flowers fill it for a week in May."
  sights:
    - [Girona Cathedral, 41.9875, 2.8262, worship, 65, "The widest Gothic nave.", "Girona Cathedral"]
    - [Girona City Walls, 41.9845, 2.8285, viewpoint, 60, "A walk above the roofs."]
    - [Museum of Jewish History, 41.9862, 2.825, museum, 55, "In the lanes of the Call."]
    - [Eiffel Bridge, 41.9848, 2.824, landmark, 20, "Red iron, between the painted river houses."]
    - [Arab Baths, 41.9885, 2.8257, ruins, 25, "Romanesque, with a lantern on slim columns."]
- name: Évora
  country: PT
  center: [38.571, -7.909]
  food: "Black pork, bread stews and Alentejo reds."
  tip: "Summer afternoons often pass 35 °C."
  sights:
    - [Roman Temple of Évora, 38.5726, -7.9073, ruins, 25, "Fourteen Corinthian columns.", "Roman Temple of Évora"]
    - [Chapel of Bones, 38.5687, -7.9087, worship, 45, "Lined with the bones of thousands.", "Capela dos Ossos"]
    - [Évora Cathedral, 38.5718, -7.9068, worship, 55, "Its roof can be walked.", "Cathedral of Évora"]
    - [Praça do Giraldo, 38.5708, -7.9096, square, 30, "Arcades and a marble fountain."]
    - [University of Évora, 38.573, -7.9045, landmark, 40, "Tiled classrooms round a cloister.", "University of Évora"]
    - [Almendres Cromlech, 38.5575, -8.0612, ruins, 45, "Standing stones among cork oaks.", "Almendres Cromlech"]
- name: Lagos
  country: PT
  center: [37.102, -8.673]
  food: "Cataplana and grilled sardines."
  tip: "Boats to the grottoes go only in a calm sea; keep back from cliff edges."
  sights:
    - [Ponta da Piedade, 37.0805, -8.669, nature, 95, "Boardwalks above golden stacks and arches.", "Ponta da Piedade"]
    - [Praia Dona Ana, 37.0915, -8.6695, beach, 100, "A cove between cliffs."]
    - [Lagos Old Town, 37.102, -8.6725, neighbourhood, 60, "White lanes inside the walls."]
    - [Church of Santo António, 37.0995, -8.6712, museum, 40, "Gilded carving, with the town museum."]
    - [Meia Praia, 37.107, -8.655, beach, 100, "Four kilometres of open sand."]
- name: Zadar
  country: HR
  center: [44.115, 15.226]
  food: "Pag cheese, grilled fish and maraschino."
  tip: "The quay fills for sunset, so come early."
  sights:
    - [Sea Organ, 44.1172, 15.22, landmark, 40, "Waves play pipes under the steps.", "Sea organ"]
    - [Church of St. Donatus, 44.1157, 15.2245, worship, 35, "A round church on the Roman forum.", "Church of St. Donatus"]
    - [Zadar Cathedral Bell Tower, 44.116, 15.2252, viewpoint, 30, "The peninsula and the islands.", "Zadar Cathedral"]
    - [Museum of Ancient Glass, 44.1138, 15.2298, museum, 50, "Roman glass, and blowers at work."]
    - [Five Wells Square, 44.1123, 15.2287, square, 30, "Beside the Venetian Land Gate."]
- name: Rovinj
  country: HR
  center: [45.081, 13.638]
  food: "Fuži with truffles, and Malvasia."
  tip: "The old town's polished stones are slippery when wet."
  sights:
    - [Church of St. Euphemia, 45.0832, 13.631, worship, 45, "A tower to climb at the top of the town.", "Church of St. Euphemia, Rovinj"]
    - [Grisia, 45.0823, 13.633, street, 45, "A stepped lane of studios."]
    - [Golden Cape Forest Park, 45.068, 13.63, park, 110, "Pine woods and rocky coves."]
    - [Rovinj Harbour, 45.0805, 13.6365, neighbourhood, 40, "Flat-bottomed batana boats."]
    - [Valdibora Market, 45.083, 13.635, market, 25, "Oil, figs and truffles."]
- name: Nafplio
  country: GR
  center: [37.566, 22.8]
  food: "Tavernas under bougainvillea, and Nemea wine."
  tip: "Climb Palamidi early, or take a taxi up and walk down."
  sights:
    - [Palamidi, 37.5615, 22.8045, castle, 95, "A Venetian fortress up some 900 steps.", "Palamidi"]
    - [Syntagma Square, 37.566, 22.7962, square, 45, "The marble heart of Greece's first capital."]
    - [Mycenae, 37.7308, 22.756, ruins, 140, "The Lion Gate and the beehive tombs.", "Mycenae"]
    - [Arvanitia Promenade, 37.5625, 22.796, park, 45, "A path round the headland to a beach."]
    - [Tiryns, 37.5995, 22.7998, ruins, 45, "Cyclopean walls.", "Tiryns"]
- name: Naxos
  country: GR
  center: [37.105, 25.377]
  food: "Graviera cheese, potatoes and citron liqueur."
  tip: "Buses to the beaches and villages leave from the port."
  sights:
    - [Portara, 37.1102, 25.3723, ruins, 40, "The doorway of an unfinished temple."]
    - [Kastro, 37.106, 25.3775, neighbourhood, 75, "Venetian mansions above a maze of lanes."]
    - [Agios Prokopios Beach, 37.075, 25.35, beach, 150, "Coarse sand and clear water."]
    - [Chalki, 37.063, 25.483, neighbourhood, 70, "A village with a citron distillery."]
    - [Apeiranthos, 37.072, 25.521, neighbourhood, 80, "Marble streets in the mountains.", "Apeiranthos"]
    - [Temple of Demeter, 37.029, 25.431, ruins, 45, "White marble among fields.", "Temple of Sangri"]
- name: Selçuk
  country: TR
  center: [37.95, 27.369]
  food: "Çöp şiş skewers and gözleme."
  tip: "Enter Ephesus at the upper gate at opening time, and walk down."
  sights:
    - [Ephesus, 37.9395, 27.341, ruins, 190, "The Library of Celsus and the Terrace Houses.", "Ephesus"]
    - [Ephesus Archaeological Museum, 37.9488, 27.3677, museum, 60, "The statues of Artemis.", "Ephesus Archaeological Museum"]
    - [Basilica of St. John, 37.9525, 27.368, ruins, 60, "Justinian's church below the citadel.", "Basilica of St. John"]
    - [House of the Virgin Mary, 37.9115, 27.334, worship, 45, "A shrine in the hills.", "House of the Virgin Mary"]
    - [Şirince, 37.9425, 27.433, neighbourhood, 90, "A hill village known for fruit wine.", "Şirince"]
- name: Padua
  country: IT
  center: [45.408, 11.877]
  food: "Bigoli with duck, and a spritz in the market squares."
  tip: "The Scrovegni Chapel must be booked ahead, for a fixed time."
  sights:
    - [Scrovegni Chapel, 45.4118, 11.8795, gallery, 90, "Giotto's frescoes, with the civic museums.", "Scrovegni Chapel"]
    - [Basilica of Saint Anthony, 45.4014, 11.8809, worship, 60, "Eight domes, and Donatello's bronzes.", "Basilica of Saint Anthony of Padua"]
    - [Palazzo della Ragione, 45.4072, 11.8753, palace, 55, "A painted hall above the food market.", "Palazzo della Ragione, Padua"]
    - [Botanical Garden of Padua, 45.3992, 11.8805, garden, 70, "Planted in 1545.", "Orto botanico di Padova"]
    - [Prato della Valle, 45.3984, 11.8764, square, 30, "An island ringed by statues.", "Prato della Valle"]
    - [Palazzo Bo, 45.4068, 11.8773, museum, 50, "The university's anatomical theatre, by tour."]
    - [Padua Baptistery, 45.4067, 11.872, worship, 35, "Paradise painted in rings.", "Padua Baptistery"]
- name: Monza
  country: IT
  center: [45.584, 9.274]
  getAround: transit
  food: "Risotto with luganega sausage."
  tip: "The Royal Villa opens only on some days, so check first."
  sights:
    - [Monza Cathedral, 45.5836, 9.2756, worship, 70, "The Iron Crown of the Lombards.", "Duomo of Monza"]
    - [Royal Villa of Monza, 45.5935, 9.2742, palace, 90, "A Habsburg summer palace.", "Royal Villa of Monza"]
    - [Monza Park, 45.602, 9.282, park, 110, "A vast walled park, with the racing circuit inside.", "Monza Park"]
    - [Arengario, 45.5845, 9.2745, landmark, 20, "The medieval town hall.", "Arengario (Monza)"]
    - [Ponte dei Leoni, 45.585, 9.2768, street, 25, "Marble lions over the Lambro, on the shopping street."]
