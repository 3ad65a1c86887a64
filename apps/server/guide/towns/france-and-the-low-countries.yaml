# A sight is [name, latitude, longitude, kind, minutes, note, English Wikipedia title if known, { hours, months } if limited].
- name: Annecy
  country: FR
  center: [45.899, 6.127]
  food: "Tartiflette, fondue and perch from the lake."
  tip: "A flat cycle path follows the west shore of the lake."
  sights:
    - [Old town of Annecy, 45.8985, 6.125, neighbourhood, 70, "Arcades and canals, with a market on several mornings."]
    - [Palais de l'Isle, 45.8986, 6.127, castle, 35, "A former prison shaped like a ship, in the middle of the Thiou."]
    - [Lake Annecy, 45.8985, 6.131, nature, 90, "Boats leave from the quay for a round of the lake."]
    - [Château d'Annecy, 45.8975, 6.126, castle, 70, "The counts of Geneva's castle, now a museum.", "Château_d'Annecy"]
    - [Jardins de l'Europe, 45.9, 6.132, park, 35, "Lakeside trees and the Pont des Amours."]
    - [Basilica of the Visitation, 45.8925, 6.1275, viewpoint, 35, "A terrace above the roofs and the lake."]
- name: Antwerp
  aliases: [Antwerpen]
  country: BE
  center: [51.219, 4.403]
  food: "Mussels in the old town, or bistros in Het Zuid."
  tip: "Most museums close on Mondays, and many shops on Sundays."
  sights:
    - [Cathedral of Our Lady, 51.2203, 4.4015, worship, 60, "Rubens's great altarpieces in their own church."]
    - [Grote Markt, 51.2213, 4.3997, square, 30, "Gilded guild houses and the Brabo fountain."]
    - [Plantin-Moretus Museum, 51.2184, 4.398, museum, 90, "A Renaissance printing house with its presses in place.", "Plantin–Moretus_Museum"]
    - [Antwerpen-Centraal, 51.217, 4.421, landmark, 25, "A domed station with trains on three levels."]
    - [Royal Museum of Fine Arts, 51.2087, 4.3945, gallery, 120, "Rubens, Fouquet and the largest Ensor collection."]
    - [Museum aan de Stroom, 51.229, 4.405, museum, 80, "The port's story, and a free roof terrace.", "Museum_aan_de_Stroom"]
    - [Het Steen, 51.2227, 4.3974, castle, 25, "The river fortress, now the visitor centre.", "Het_Steen"]
- name: Avignon
  country: FR
  center: [43.949, 4.806]
  food: "Provençal stews and Rhône wine on small squares."
  tip: "The theatre festival fills the town in July."
  sights:
    - [Palais des Papes, 43.9508, 4.8075, palace, 120, "The Gothic fortress of the fourteenth-century popes.", "Palais_des_Papes"]
    - [Pont Saint-Bénézet, 43.954, 4.805, landmark, 40, "The bridge of the song, which stops in mid-river.", "Pont_Saint-Bénézet"]
    - [Rocher des Doms, 43.953, 4.8075, garden, 35, "A clifftop garden facing Mont Ventoux."]
    - [Les Halles, 43.9478, 4.81, market, 35, "A morning food market behind a wall of plants."]
    - [Rue des Teinturiers, 43.945, 4.813, street, 25, "Plane trees and the dyers' water wheels."]
    - [Musée du Petit Palais, 43.9527, 4.8063, gallery, 60, "Early Italian painting, with a Botticelli."]
- name: Bordeaux
  country: FR
  center: [44.841, -0.574]
  food: "Oysters, steak and canelés around Saint-Pierre."
  tip: "Wine estates take visitors by appointment, so book before you go."
  sights:
    - [Place de la Bourse, 44.8415, -0.57, square, 35, "Eighteenth-century fronts reflected in the water mirror."]
    - [Cité du Vin, 44.8625, -0.5505, museum, 150, "Wine around the world, ending with a glass at the top.", "Cité_du_Vin"]
    - [Bordeaux Cathedral, 44.8377, -0.5775, worship, 50, "Climb the separate Pey-Berland tower for the view.", "Bordeaux_Cathedral"]
    - [Saint-Pierre quarter, 44.84, -0.571, neighbourhood, 50, "Small squares behind the Porte Cailhau."]
    - [Grand Théâtre de Bordeaux, 44.8426, -0.574, landmark, 20, "Twelve columns, topped by muses and goddesses.", "Grand_Théâtre_de_Bordeaux"]
    - [Bassins des Lumières, 44.87, -0.559, gallery, 80, "Art projected inside a wartime submarine base."]
    - [Marché des Capucins, 44.8305, -0.568, market, 45, "The city's main market, open in the morning."]
    - [Jardin public, 44.849, -0.578, park, 35, "Lawns and a pond near the Chartrons wine quarter."]
- name: Bruges
  aliases: [Brugge]
  country: BE
  center: [51.2085, 3.2245]
  food: "Mussels, and beef stewed in beer; prices fall away from the Markt."
  tip: "Coach parties leave by five, so the canals are best early and late."
  sights:
    - [Belfry of Bruges, 51.2083, 3.2247, viewpoint, 60, "366 steps up from the Markt, past the carillon.", "Belfry_of_Bruges"]
    - [Burg Square, 51.2086, 3.227, square, 45, "The Gothic town hall and the Basilica of the Holy Blood."]
    - [Rozenhoedkaai, 51.2072, 3.228, viewpoint, 45, "The best-known canal view, where boat trips start."]
    - [Groeningemuseum, 51.2058, 3.2265, gallery, 80, "Van Eyck, Memling and Bosch.", Groeningemuseum]
    - [Church of Our Lady, 51.2047, 3.2245, worship, 40, "Michelangelo's Madonna under a very tall brick spire."]
    - [Beguinage, 51.2012, 3.2225, garden, 40, "White houses round a quiet green, beside the Minnewater."]
    - [Old St John's Hospital, 51.204, 3.224, museum, 60, "Memling's paintings in medieval wards.", "Old_St._John's_Hospital"]
    - [Sint-Janshuis Mill, 51.214, 3.239, landmark, 35, "A windmill on the grassy ramparts, away from the crowds."]
- name: Ghent
  aliases: [Gent]
  country: BE
  center: [51.054, 3.722]
  food: "Waterzooi and stews in the lanes of Patershol."
  tip: "The old centre is floodlit after dark, so walk the quays again at night."
  sights:
    - [Saint Bavo's Cathedral, 51.053, 3.727, worship, 80, "Home of the Van Eycks' Ghent Altarpiece; book a time."]
    - [Gravensteen, 51.057, 3.7206, castle, 80, "The counts' moated castle in the middle of town.", Gravensteen]
    - [Graslei, 51.0548, 3.7208, street, 45, "Guild houses along the old grain harbour.", Graslei]
    - [Belfry of Ghent, 51.0537, 3.725, viewpoint, 45, "A lift and stairs lead up to the dragon.", "Belfry_of_Ghent"]
    - [Patershol, 51.058, 3.723, neighbourhood, 35, "Medieval lanes behind the castle."]
    - [Museum of Fine Arts, 51.038, 3.724, gallery, 90, "Flemish painting from Bosch to Ensor."]
    - [Vrijdagmarkt, 51.057, 3.726, square, 20, "The square of the guilds, ringed by beer cafés."]
- name: Luxembourg
  country: LU
  center: [49.611, 6.131]
  food: "Smoked pork with beans, and Moselle wine."
  tip: "Buses, trams and trains are free in the whole country."
  sights:
    - [Bock Casemates, 49.6117, 6.137, castle, 60, "Gun galleries cut into the cliff."]
    - [Chemin de la Corniche, 49.61, 6.135, viewpoint, 30, "A rampart walk above the Alzette."]
    - [Grund, 49.609, 6.136, neighbourhood, 50, "The riverside quarter below the walls, reached by lift."]
    - [Grand Ducal Palace, 49.611, 6.133, landmark, 20, "A Renaissance front with a single sentry."]
    - [Notre-Dame Cathedral, 49.6097, 6.1315, worship, 30, "The former Jesuit church, with three slim spires."]
    - [Mudam, 49.617, 6.14, gallery, 70, "Contemporary art in I. M. Pei's building on an old fort.", MUDAM]
- name: Lyon
  country: FR
  center: [45.763, 4.834]
  food: "Bouchons serve quenelles, sausage and praline tart; book ahead."
  tip: "The traboules pass through people's homes, so go in the morning and keep quiet."
  sights:
    - [Vieux Lyon, 45.763, 4.8275, neighbourhood, 90, "Renaissance lanes joined by covered passages.", "Vieux_Lyon"]
    - [Basilica of Notre-Dame de Fourvière, 45.7623, 4.8226, worship, 60, "Mosaics inside and the whole city below; take the funicular.", "Basilica_of_Notre-Dame_de_Fourvière"]
    - [Ancient Theatre of Fourvière, 45.7597, 4.8197, ruins, 50, "Two Roman theatres on the hillside.", "Ancient_Theatre_of_Fourvière"]
    - [Museum of Fine Arts of Lyon, 45.767, 4.8336, gallery, 110, "A wide collection in a former abbey with a cloister garden.", "Museum_of_Fine_Arts_of_Lyon"]
    - [La Croix-Rousse, 45.774, 4.832, neighbourhood, 70, "The silk weavers' hill, with stairs and painted walls.", "La_Croix-Rousse"]
    - [Les Halles de Lyon Paul Bocuse, 45.763, 4.8505, market, 50, "Cheese, oysters and charcuterie to eat at the counter."]
    - [Parc de la Tête d'or, 45.778, 4.853, park, 90, "A lake, glasshouses and a free zoo.", "Parc_de_la_Tête_d'or"]
    - [Musée des Confluences, 45.7327, 4.818, museum, 110, "Science and cultures, where the two rivers meet.", "Musée_des_Confluences"]
- name: Marseille
  country: FR
  center: [43.296, 5.374]
  food: "Bouillabaisse is ordered ahead; pizza and couscous are the everyday choice."
  tip: "The mistral can stop the boats, and fire risk can close the calanques in summer."
  sights:
    - [Old Port of Marseille, 43.295, 5.374, square, 45, "Fish is sold on the quay each morning.", "Old_Port_of_Marseille"]
    - [Notre-Dame de la Garde, 43.284, 5.371, worship, 70, "A striped basilica hung with model ships, high above the bay.", "Notre-Dame_de_la_Garde"]
    - [Mucem, 43.2967, 5.361, museum, 120, "Mediterranean cultures, with a footbridge to Fort Saint-Jean."]
    - [Le Panier, 43.3, 5.367, neighbourhood, 70, "The oldest quarter, steep and painted."]
    - [Marseille Cathedral, 43.2997, 5.365, worship, 30, "Huge neo-Byzantine domes by the docks.", "Marseille_Cathedral"]
    - [Vallon des Auffes, 43.2853, 5.3508, viewpoint, 40, "A fishing cove under the coast road.", "Vallon_des_Auffes"]
    - [Palais Longchamp, 43.304, 5.3945, landmark, 45, "A colonnade and cascade built for the city's water supply.", "Palais_Longchamp"]
- name: Rotterdam
  country: NL
  center: [51.920, 4.480]
  food: "Witte de Withstraat has kitchens from Suriname to Indonesia."
  tip: "Touch in and out with a bank card on trams and the metro."
  sights:
    - [Markthal, 51.92, 4.487, market, 50, "Food stalls under a painted arch of flats."]
    - [Cube houses, 51.9203, 4.4905, landmark, 35, "One of the tilted houses is open to visit."]
    - [Depot Boijmans Van Beuningen, 51.914, 4.471, gallery, 90, "An art store open to the public, in a mirrored bowl."]
    - [Erasmus Bridge, 51.909, 4.487, landmark, 35, "Cross the Maas to the old emigrants' pier."]
    - [Euromast, 51.9054, 4.4667, viewpoint, 60, "The port and the skyline from above.", Euromast]
    - [Delfshaven, 51.9085, 4.449, neighbourhood, 50, "An old harbour that escaped the bombing of 1940.", Delfshaven]
    - [Maritime Museum, 51.9177, 4.482, museum, 80, "Ship models, and old cranes and barges outside."]
- name: Strasbourg
  country: FR
  center: [48.582, 7.750]
  food: "Winstubs serve tarte flambée, choucroute and Riesling."
  tip: "Rooms sell out for the Christmas market and when the Parliament sits."
  sights:
    - [Strasbourg Cathedral, 48.5819, 7.751, worship, 80, "Pink sandstone, an astronomical clock and a platform to climb.", "Strasbourg_Cathedral"]
    - [Petite France, 48.581, 7.741, neighbourhood, 70, "Half-timbered tanners' houses among the locks."]
    - [Barrage Vauban, 48.5796, 7.738, viewpoint, 25, "A roof terrace facing the covered bridges.", "Barrage_Vauban"]
    - [Palais Rohan, 48.581, 7.7523, palace, 90, "The bishops' apartments and three museums."]
    - [Alsatian Museum, 48.579, 7.7505, museum, 60, "Country rooms and costumes in old linked houses."]
    - [Parc de l'Orangerie, 48.592, 7.775, park, 60, "Storks and a boating lake, near the European Parliament."]
    - [Place Kléber, 48.5834, 7.7457, square, 15, "The main square, where the Christmas tree stands.", "Place_Kléber"]
- name: Toulouse
  country: FR
  center: [43.604, 1.444]
  food: "Cassoulet, duck and sausage."
  tip: "The Airbus factory tour must be booked ahead, with an identity document."
  sights:
    - [Place du Capitole, 43.6044, 1.4435, square, 45, "The town hall's painted rooms are open on most days."]
    - [Basilica of Saint-Sernin, 43.6084, 1.442, worship, 45, "A great Romanesque pilgrim church in brick."]
    - [Church of the Jacobins, 43.6036, 1.44, worship, 40, "A palm-tree vault and a quiet cloister.", "Church_of_the_Jacobins"]
    - [Cité de l'espace, 43.5865, 1.493, museum, 200, "A full-size Ariane rocket and a Mir station.", "Cité_de_l'espace"]
    - [Quai de la Daurade, 43.601, 1.439, viewpoint, 30, "The Garonne and the Pont Neuf, pink in the evening."]
    - [Marché Victor Hugo, 43.606, 1.4466, market, 40, "A morning market with restaurants upstairs."]
- name: Haarlem
  country: NL
  center: [52.381, 4.637]
  food: "Beer brewed in the Jopenkerk, and herring from the market."
  tip: "Amsterdam is 16 minutes away by train and the beach at Zandvoort 11."
  sights:
    - [Frans Hals Museum, 52.3766, 4.6337, gallery, 90, "His group portraits, in an old almshouse.", "Frans Hals Museum"]
    - [Grote Kerk, 52.381, 4.6372, worship, 45, "The organ that Mozart played, on the market square.", "Grote Kerk, Haarlem"]
    - [Teylers Museum, 52.3803, 4.6403, museum, 90, "Fossils and instruments in the country's oldest museum.", "Teylers Museum"]
    - [Windmill De Adriaan, 52.3838, 4.6427, landmark, 45, "A rebuilt mill on the Spaarne.", "De Adriaan, Haarlem"]
    - [Corrie ten Boom House, 52.3825, 4.6354, museum, 60, "A wartime hiding place; tours must be booked.", "Ten Boom Museum"]
    - [Zuid-Kennemerland National Park, 52.396, 4.592, nature, 150, "Dunes and pine woods to walk or cycle.", "Zuid-Kennemerland National Park"]
    - [Zandvoort Beach, 52.375, 4.526, beach, 100, "Wide North Sea sand with pavilions.", "Zandvoort"]
- name: The Hague
  country: NL
  center: [52.078, 4.31]
  food: "Indonesian rijsttafel, and new herring at Scheveningen."
  tip: "Tram 1 runs from the beach through the centre to Delft."
  sights:
    - [Mauritshuis, 52.0804, 4.3143, gallery, 100, "Vermeer's Girl with a Pearl Earring.", "Mauritshuis"]
    - [Hofvijver, 52.0805, 4.311, square, 30, "The pond before the old parliament buildings.", "Hofvijver"]
    - [Kunstmuseum Den Haag, 52.0897, 4.2806, gallery, 110, "The largest collection of Mondrian.", "Kunstmuseum Den Haag"]
    - [Peace Palace, 52.0866, 4.2956, landmark, 40, "Seat of the International Court, with a visitor centre.", "Peace Palace"]
    - [Escher in the Palace, 52.0834, 4.3143, gallery, 70, "Impossible prints in a queen's winter home.", "Escher in the Palace"]
    - [Scheveningen, 52.1145, 4.281, beach, 100, "A pier and a long promenade.", "Scheveningen"]
    - [Panorama Mesdag, 52.085, 4.3033, gallery, 40, "A seascape of 1881 that surrounds you.", "Panorama Mesdag"]
    - [Madurodam, 52.0994, 4.2975, amusement, 120, "The Netherlands in miniature.", "Madurodam"]
- name: Utrecht
  country: NL
  center: [52.091, 5.122]
  food: "Cellar restaurants at the water's edge."
  tip: "The Dom Tower is climbed only on timed tours."
  sights:
    - [Dom Tower, 52.0907, 5.1214, viewpoint, 65, "The country's tallest church tower.", "Dom Tower of Utrecht"]
    - [Oudegracht, 52.0925, 5.117, street, 60, "A canal with wharves below the street.", "Oudegracht"]
    - [Museum Speelklok, 52.0908, 5.1193, museum, 65, "Street organs and musical clocks, played for you.", "Museum Speelklok"]
    - [Railway Museum, 52.0878, 5.1317, museum, 130, "Locomotives in an old station.", "Railway Museum (Netherlands)"]
    - [Rietveld Schröder House, 52.0853, 5.1476, museum, 60, "De Stijl as a home; book ahead.", "Rietveld Schröder House"]
    - [Centraal Museum, 52.0836, 5.1258, gallery, 80, "Utrecht's painters, Rietveld and Dick Bruna.", "Centraal Museum"]
- name: Maastricht
  country: NL
  center: [50.849, 5.69]
  food: "Sweet-sour beef stew and Limburg fruit flan."
  tip: "The caves are about 11 °C all year, and are seen only with a guide."
  sights:
    - [Vrijthof, 50.8493, 5.6885, square, 35, "Café terraces facing two churches.", "Vrijthof"]
    - [Basilica of Saint Servatius, 50.8487, 5.687, worship, 50, "A Romanesque pilgrim church and its treasury.", "Basilica of Saint Servatius"]
    - [Dominicanen Bookshop, 50.8503, 5.6897, landmark, 30, "A bookshop in a Gothic church."]
    - [Fort Sint Pieter, 50.8365, 5.6845, castle, 110, "A hill fort above miles of quarry tunnels."]
    - [Bonnefanten Museum, 50.8425, 5.702, gallery, 85, "Old masters and new art under a silver dome.", "Bonnefanten Museum"]
    - [Helpoort, 50.8455, 5.6945, landmark, 35, "The oldest city gate in the country."]
- name: Colmar
  country: FR
  center: [48.078, 7.358]
  food: "Tarte flambée, choucroute and Riesling."
  tip: "Rooms for the Christmas markets sell out by summer."
  sights:
    - [Little Venice, 48.0742, 7.3595, neighbourhood, 60, "Timbered houses along the Lauch."]
    - [Unterlinden Museum, 48.0797, 7.3556, gallery, 110, "The Isenheim Altarpiece.", "Unterlinden Museum"]
    - [Maison Pfister, 48.0767, 7.358, landmark, 30, "A painted Renaissance house in the old merchants' street."]
    - [St Martin's Church, 48.0775, 7.358, worship, 25, "Gothic, in golden sandstone.", "St Martin's Church, Colmar"]
    - [Eguisheim, 48.0428, 7.306, neighbourhood, 90, "A wine village built in rings.", "Eguisheim"]
    - [Riquewihr, 48.1665, 7.2975, neighbourhood, 100, "A walled village among vines.", "Riquewihr"]
    - [Kaysersberg, 48.139, 7.262, neighbourhood, 85, "A fortified bridge below a ruined keep.", "Kaysersberg"]
- name: Aix-en-Provence
  country: FR
  center: [43.528, 5.448]
  food: "Calissons, tapenade and rosé."
  tip: "The large markets are on Tuesday, Thursday and Saturday mornings."
  sights:
    - [Cours Mirabeau, 43.5267, 5.449, street, 45, "Plane trees, fountains and old cafés.", "Cours Mirabeau"]
    - [Musée Granet, 43.5254, 5.4526, gallery, 90, "Cézanne, Picasso and Giacometti.", "Musée Granet"]
    - [Aix Cathedral, 43.5319, 5.4472, worship, 35, "A baptistery of the fifth century and a carved cloister.", "Aix Cathedral"]
    - [Hôtel de Caumont, 43.5257, 5.4497, gallery, 70, "Exhibitions in a mansion with a formal garden."]
    - [Place Richelme, 43.529, 5.448, market, 35, "A daily produce market."]
    - [Terrain des Peintres, 43.5455, 5.446, viewpoint, 35, "Where Cézanne painted Sainte-Victoire."]
- name: Arles
  country: FR
  center: [43.677, 4.629]
  food: "Camargue bull stew with red rice."
  tip: "One pass covers most of the Roman monuments."
  sights:
    - [Arles Amphitheatre, 43.6778, 4.631, ruins, 55, "A Roman arena that is still in use.", "Arles Amphitheatre"]
    - [Church of St. Trophime, 43.6767, 4.6281, worship, 45, "A Romanesque portal and cloister.", "Church of St. Trophime, Arles"]
    - [Museum of Ancient Arles, 43.6724, 4.6166, museum, 90, "A whole Roman barge raised from the Rhône."]
    - [Alyscamps, 43.6714, 4.637, ruins, 40, "An avenue of sarcophagi.", "Alyscamps"]
    - [Fondation Vincent van Gogh, 43.678, 4.6255, gallery, 55, "A few of his canvases beside new work."]
    - [LUMA Arles, 43.674, 4.6378, gallery, 80, "Gehry's steel tower in a park.", "LUMA Arles"]
- name: Bayeux
  country: FR
  center: [49.277, -0.703]
  food: "Camembert, cider and calvados."
  tip: "The tapestry's museum is being rebuilt, so check before you count on it; the beaches are easiest by tour."
  sights:
    - [Bayeux Cathedral, 49.2757, -0.7034, worship, 45, "Consecrated before William the Conqueror.", "Bayeux Cathedral"]
    - [Normandy American Cemetery, 49.3594, -0.8553, landmark, 100, "Over nine thousand graves above Omaha Beach.", "Normandy American Cemetery and Memorial"]
    - [Arromanches, 49.34, -0.6215, museum, 110, "The landing museum, facing the remains of the Mulberry harbour.", "Arromanches-les-Bains"]
    - [Memorial Museum of the Battle of Normandy, 49.273, -0.7115, museum, 85, "The campaign of 1944, day by day."]
    - [Longues-sur-Mer Battery, 49.3435, -0.6945, ruins, 40, "German guns still in their casemates.", "Longues-sur-Mer battery"]
    - [Bayeux War Cemetery, 49.274, -0.7143, landmark, 25, "The largest Commonwealth cemetery of the war in France.", "Bayeux war cemetery"]
- name: Rouen
  country: FR
  center: [49.442, 1.094]
  food: "Pressed duck, Neufchâtel cheese and apple tart."
  tip: "The cathedral front is lit by a free show on summer nights."
  sights:
    - [Rouen Cathedral, 49.4402, 1.095, worship, 50, "The front that Monet painted thirty times.", "Rouen Cathedral"]
    - [Gros-Horloge, 49.4415, 1.0912, landmark, 40, "A gilded clock over the street.", "Gros-Horloge"]
    - [Place du Vieux-Marché, 49.443, 1.088, square, 35, "Where Joan of Arc was burned."]
    - [Musée des Beaux-Arts, 49.4448, 1.0946, gallery, 95, "Impressionists and a Caravaggio.", "Musée des Beaux-Arts de Rouen"]
    - [Historial Jeanne d'Arc, 49.4403, 1.0967, museum, 75, "Her trial, retold where it was held."]
    - [Aître Saint-Maclou, 49.4402, 1.1, landmark, 30, "A plague cemetery carved with skulls."]
- name: Saint-Malo
  country: FR
  center: [48.649, -2.026]
  food: "Buckwheat galettes and Cancale oysters."
  tip: "The islets can be reached only at low tide, and the sea returns fast."
  sights:
    - [Ramparts of Saint-Malo, 48.6505, -2.0235, landmark, 70, "A circuit of the walled town above the sea."]
    - [Intra-Muros, 48.648, -2.026, neighbourhood, 60, "Granite streets rebuilt after 1944."]
    - [Saint-Malo Cathedral, 48.6495, -2.0255, worship, 25, "Jacques Cartier's tomb and modern glass.", "Saint-Malo Cathedral"]
    - [Plage du Sillon, 48.656, -2.005, beach, 70, "Three kilometres of sand behind oak breakwaters."]
    - [Cité d'Alet, 48.636, -2.031, viewpoint, 60, "A headland path to the Solidor Tower."]
    - [Cancale, 48.671, -1.852, neighbourhood, 100, "Oysters eaten on the sea wall.", "Cancale"]
- name: Amboise
  country: FR
  center: [47.412, 0.984]
  food: "Rillettes, goat's cheese and Vouvray."
  tip: "Chenonceau is quietest at opening time."
  sights:
    - [Château d'Amboise, 47.4134, 0.9863, castle, 90, "A royal terrace over the Loire, and Leonardo's tomb.", "Château d'Amboise"]
    - [Château de Chenonceau, 47.3249, 1.0703, palace, 160, "A gallery built across the Cher.", "Château de Chenonceau"]
    - [Clos Lucé, 47.4103, 0.992, museum, 110, "Leonardo's last home, with models of his machines.", "Clos Lucé"]
    - [Château de Chaumont, 47.479, 1.182, castle, 170, "Known for its garden festival.", "Château de Chaumont"]
    - [Île d'Or, 47.4165, 0.983, viewpoint, 30, "The view of the château from mid-river."]
- name: Dijon
  country: FR
  center: [47.322, 5.041]
  food: "Boeuf bourguignon, snails and gingerbread."
  tip: "Brass owls in the pavement mark a walk past the main sights."
  sights:
    - [Musée des Beaux-Arts, 47.3216, 5.0428, gallery, 110, "The dukes' tombs, in their palace.", "Musée des Beaux-Arts de Dijon"]
    - [Place de la Libération, 47.321, 5.0413, square, 30, "A half circle of arcades."]
    - [Church of Notre-Dame, 47.3228, 5.0413, worship, 25, "Rows of gargoyles and a lucky owl.", "Church of Notre-Dame of Dijon"]
    - [Les Halles, 47.3238, 5.0395, market, 40, "An iron market hall."]
    - [Cité de la Gastronomie, 47.3185, 5.029, museum, 85, "Food and wine, in the old hospital."]
- name: Carcassonne
  country: FR
  center: [43.212, 2.355]
  food: "Cassoulet with Corbières wine."
  tip: "The citadel's streets are free and empty after six."
  sights:
    - [Cité de Carcassonne, 43.2066, 2.3655, neighbourhood, 100, "A town inside two rings of walls.", "Cité de Carcassonne"]
    - [Château Comtal, 43.2071, 2.3632, castle, 95, "The keep, and the way on to the ramparts."]
    - [Basilica of Saint-Nazaire, 43.2053, 2.3628, worship, 25, "Medieval glass.", "Basilica of Saints Nazarius and Celsus"]
    - [Pont Vieux, 43.2103, 2.3585, viewpoint, 20, "The classic view of the towers."]
    - [Canal du Midi, 43.2173, 2.351, park, 70, "Towpath walks and boat trips from the port."]
- name: Chamonix
  country: FR
  center: [45.924, 6.869]
  getAround: transit
  food: "Tartiflette and fondue."
  tip: "Lifts shut in wind and for weeks in November, so look at the forecast before booking."
  sights:
    - [Aiguille du Midi Cable Car, 45.9185, 6.8702, viewpoint, 200, "To 3,842 metres, facing Mont Blanc.", "Aiguille du Midi"]
    - [Montenvers Railway, 45.9225, 6.8755, nature, 180, "A rack railway to the Mer de Glace.", "Mer de Glace"]
    - [Le Brévent Cable Car, 45.924, 6.863, viewpoint, 130, "The whole range from across the valley.", "Le Brévent"]
    - [Place Balmat, 45.9233, 6.8688, square, 35, "The centre, with its statue of the first climbers."]
    - [Lac des Gaillands, 45.914, 6.85, park, 45, "A pond below a climbing crag."]
