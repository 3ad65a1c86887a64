# A sight is [name, latitude, longitude, kind, minutes, note, English Wikipedia title if known, { hours, months } if limited].
- name: Santorini
  country: GR
  center: [36.4167, 25.4318]
  stay: Fira
  food: "Tomato fritters, yellow split-pea purée and dry Assyrtiko wine."
  tip: "Oia's lanes jam for an hour around sunset; Imerovigli has the same view with room to stand."
  sights:
    - [Oia, 36.4618, 25.3753, neighbourhood, 130, "Blue domes and cave houses on the rim, ending at a ruined castle.", "Oia, Greece"]
    - [Akrotiri, 36.3514, 25.4036, ruins, 90, "A Bronze Age town dug out of the ash, under one roof.", "Akrotiri (prehistoric city)"]
    - [Fira caldera path, 36.4205, 25.4297, street, 70, "Follow the cliff edge north to the bells of Firostefani.", "Fira"]
    - [Skaros Rock, 36.4324, 25.4182, viewpoint, 70, "Steps lead down from Imerovigli to the old capital's headland.", "Skaros Rock"]
    - [Ammoudi Bay, 36.4645, 25.3703, landmark, 50, "Fish tavernas at the foot of red cliffs, far below Oia."]
    - [Pyrgos, 36.3833, 25.4497, neighbourhood, 60, "A quiet village that spirals up to a Venetian fort.", "Pyrgos Kallistis"]
    - [Red Beach, 36.3483, 25.3945, viewpoint, 35, "Look from the headland, as rocks fall on the sand."]
    - [Museum of Prehistoric Thera, 36.4163, 25.4327, museum, 60, "The wall paintings and gold ibex from Akrotiri.", "Museum of Prehistoric Thera"]
    - [Ancient Thera, 36.3639, 25.4778, ruins, 90, "A Greek city along a windy ridge.", "Ancient Thera"]
    - [Kamari Beach, 36.3745, 25.4855, beach, 120, "Black pebbles that get too hot for bare feet.", "Kamari"]
- name: Mykonos
  country: GR
  center: [37.4467, 25.3289]
  stay: Mykonos Town
  food: "Peppery kopanisti cheese, cured pork and grilled octopus."
  tip: "Boats to the ruins of Delos leave the old port in the morning, when the wind allows."
  sights:
    - [Little Venice, 37.4457, 25.3258, neighbourhood, 50, "Captains' houses with balconies over the waves."]
    - [Mykonos windmills, 37.4442, 25.3259, landmark, 25, "A thatched row on the ridge south of the town.", "Mykonos windmills"]
    - [Panagia Paraportiani, 37.447, 25.3257, landmark, 20, "Five chapels melted into one white heap.", "Church of Panagia Paraportiani"]
    - [Matogianni Street, 37.4457, 25.329, street, 60, "The main thread through a maze of whitewashed lanes."]
    - [Platis Gialos, 37.4133, 25.3465, beach, 150, "Sheltered sand, with water taxis to the other southern beaches."]
    - [Panagia Tourliani, 37.4473, 25.3921, worship, 40, "A monastery with a marble tower in Ano Mera."]
    - [Armenistis Lighthouse, 37.4897, 25.3136, viewpoint, 35, "It looks across the strait to Tinos.", "Armenistis Lighthouse"]
- name: Corfu
  country: GR
  center: [39.6243, 19.9217]
  stay: Corfu Town
  food: "Pastitsada, veal sofrito and kumquat sweets."
  tip: "Blue buses serve the town and its outskirts, and green ones the rest of the island."
  sights:
    - [Old Fortress, 39.6236, 19.9294, castle, 90, "A Venetian stronghold on twin peaks, across a sea moat.", "Old Fortress, Corfu"]
    - [Campiello, 39.6265, 19.922, neighbourhood, 70, "Tall houses and washing lines in the oldest quarter."]
    - [Spianada, 39.6228, 19.9248, square, 35, "A cricket green beside a French arcade of cafés.", "Spianada"]
    - [Palaiokastritsa, 39.6725, 19.7025, beach, 180, "Cold clear coves under a clifftop monastery.", "Palaiokastritsa"]
    - [Saint Spyridon Church, 39.6252, 19.9227, worship, 25, "The island's patron lies in silver under a red dome.", "Saint Spyridon Church"]
    - [Museum of Asian Art, 39.6258, 19.9245, museum, 70, "Screens and bronzes in the British governor's palace."]
    - [Vlacherna Monastery, 39.589, 19.9187, viewpoint, 45, "A white chapel on a jetty, right under the landing planes."]
- name: Chania
  country: GR
  center: [35.516, 24.019]
  food: "Dakos rusks with tomato, cheese pies and raki after the meal."
  tip: "The Samaria Gorge takes a whole day from dawn, and is open from May to October."
  sights:
    - [Venetian Harbour, 35.518, 24.018, neighbourhood, 70, "Painted fronts, a domed mosque and stone shipyards."]
    - [Chania Lighthouse, 35.5195, 24.0167, landmark, 45, "At the end of a long walk on the sea wall.", "Chania Lighthouse"]
    - [Archaeological Museum of Chania, 35.5187, 24.0385, museum, 80, "Minoan seals and painted coffins in Halepa."]
    - [Maritime Museum of Crete, 35.5186, 24.0155, museum, 60, "Model ships and the battle of 1941, in the Firkas fort."]
    - [Splantzia, 35.5165, 24.0225, neighbourhood, 45, "Its church has both a bell tower and a minaret."]
    - [Venizelos Graves, 35.525, 24.056, viewpoint, 40, "A pine garden above the whole bay."]
    - [Nea Chora Beach, 35.5145, 24.005, beach, 100, "Town sand, backed by fish tavernas."]
- name: Amalfi
  country: IT
  center: [40.634, 14.6027]
  stay: Amalfi
  food: "Scialatielli with seafood, anchovies and lemon cake."
  tip: "From April to October the ferries are quicker than the bus along the coast road."
  sights:
    - [Amalfi Cathedral, 40.6344, 14.603, worship, 60, "A striped front above steep steps, and a Moorish cloister.", "Amalfi Cathedral"]
    - [Positano, 40.6281, 14.485, neighbourhood, 180, "Pastel houses stacked above a tiled dome and a grey beach.", "Positano"]
    - [Villa Cimbrone, 40.6443, 14.611, garden, 75, "Ravello's terrace of marble busts, high over the sea.", "Villa Cimbrone"]
    - [Villa Rufolo, 40.649, 14.612, garden, 60, "Flower terraces and a medieval tower off Ravello's square.", "Villa Rufolo"]
    - [Atrani, 40.6363, 14.6087, neighbourhood, 50, "A tiny village of arches round the headland.", "Atrani"]
    - [Paper Museum, 40.6388, 14.5997, museum, 40, "Water still drives the hammers of this old mill."]
    - [Valle delle Ferriere, 40.6475, 14.59, nature, 180, "A stepped path through lemon groves to waterfalls."]
- name: Capri
  country: IT
  center: [40.5507, 14.2426]
  stay: Capri town
  food: "Ravioli with caciotta, and flourless chocolate and almond cake."
  tip: "The Blue Grotto shuts whenever there is a swell, so ask at the harbour first."
  sights:
    - [Monte Solaro, 40.5447, 14.2236, viewpoint, 80, "A one-seat chairlift from Anacapri to the island's top.", "Monte Solaro"]
    - [Gardens of Augustus, 40.5472, 14.2431, garden, 35, "They look down on the Faraglioni and the bends of Via Krupp.", "Gardens of Augustus"]
    - [Piazzetta, 40.5508, 14.2428, square, 30, "Café tables fill the square at the top of the funicular.", "Piazza Umberto I"]
    - [Blue Grotto, 40.561, 14.2057, nature, 75, "Lie flat in a rowing boat to enter; the wait is longer than the visit.", "Blue Grotto (Capri)"]
    - [Villa San Michele, 40.5574, 14.225, garden, 60, "A Swedish doctor's pergolas and his granite sphinx.", "Villa San Michele"]
    - [Villa Jovis, 40.5583, 14.2622, ruins, 70, "Tiberius ruled from this cliff; the way up is on foot.", "Villa Jovis"]
- name: Cinque Terre
  country: IT
  center: [44.135, 9.684]
  stay: Vernazza
  getAround: transit
  food: "Trofie with pesto, focaccia and salted anchovies."
  tip: "Go between the villages by train, which takes minutes; cars are kept out of all five."
  sights:
    - [Vernazza harbour, 44.1351, 9.6826, neighbourhood, 80, "A church at the water's edge, and the Doria tower above.", "Vernazza"]
    - [Manarola, 44.1066, 9.7282, neighbourhood, 90, "The best-known view is from the path by the cemetery.", "Manarola"]
    - [Riomaggiore, 44.0993, 9.7378, neighbourhood, 80, "Tower houses in a ravine, with boats parked in the street.", "Riomaggiore"]
    - [Monterosso al Mare, 44.146, 9.6545, beach, 140, "The only village with a long beach.", "Monterosso al Mare"]
    - [Corniglia, 44.1198, 9.7087, neighbourhood, 70, "On a cliff among vines, nearly 400 steps above its station.", "Corniglia"]
- name: Taormina
  country: IT
  center: [37.8525, 15.287]
  food: "Almond granita with brioche, arancini and pasta alla Norma."
  tip: "The station is far below the town; a cable car links the centre with the beaches."
  sights:
    - [Ancient Theatre, 37.8524, 15.2922, ruins, 80, "Etna stands in the gap of the stage wall.", "Ancient theatre of Taormina"]
    - [Corso Umberto, 37.852, 15.286, street, 60, "From gate to gate, by way of a chequered terrace over the sea."]
    - [Isola Bella, 37.8506, 15.3005, beach, 130, "A pebble spit leads to a wooded islet.", "Isola Bella (Sicily)"]
    - [Villa Comunale, 37.8508, 15.2905, garden, 40, "Brick follies built by a Scottish exile."]
    - [Castelmola, 37.8586, 15.2775, neighbourhood, 80, "A village on the crag above, known for almond wine.", "Castelmola"]
- name: Ibiza
  country: ES
  center: [38.9089, 1.4329]
  stay: Ibiza Town
  food: "Bullit de peix, a fish stew followed by its rice, and mint cheesecake."
  tip: "Many beach restaurants and bus lines stop from November to April."
  sights:
    - [Dalt Vila, 38.9068, 1.4362, neighbourhood, 130, "Ramps climb through Renaissance walls to the cathedral."]
    - [Ses Salines, 38.8415, 1.389, beach, 160, "Pale sand between pines and salt pans."]
    - [Cala d'Hort, 38.89, 1.2245, beach, 100, "A cove that faces the rock of Es Vedrà.", "Cala d'Hort"]
    - [Cala Comte, 38.9625, 1.2205, beach, 130, "Shallow turquoise water, looking west to islets."]
    - [Puig des Molins, 38.9075, 1.4295, museum, 60, "A hillside of Phoenician tombs.", "Puig des Molins"]
    - [Santa Gertrudis, 38.9995, 1.43, neighbourhood, 60, "An inland village of cafés round a white church."]
- name: Tenerife
  country: ES
  center: [28.4636, -16.2518]
  stay: Santa Cruz
  food: "Wrinkled potatoes with mojo, and grilled goat's cheese."
  tip: "Teide takes a day by car; book the cable car, and a permit for the summit, well ahead."
  sights:
    - [La Laguna, 28.4885, -16.3165, neighbourhood, 140, "The old capital's grid of mansions, at the end of the tram line.", "San Cristóbal de La Laguna"]
    - [Anaga laurel forest, 28.5308, -16.28, nature, 150, "Misty trails start at Cruz del Carmen.", "Macizo de Anaga"]
    - [Las Teresitas, 28.509, -16.1855, beach, 140, "Saharan sand behind a breakwater.", "Playa de Las Teresitas"]
    - [Auditorio de Tenerife, 28.456, -16.2513, landmark, 30, "Calatrava's white wave on the shore.", "Auditorio de Tenerife"]
    - [Our Lady of Africa Market, 28.4628, -16.2527, market, 45, "Tropical fruit upstairs and fish counters below."]
    - [Museum of Nature and Archaeology, 28.4636, -16.2494, museum, 80, "Guanche mummies, and how the volcanoes rose."]
    - [Palmetum, 28.4525, -16.256, garden, 80, "Palms of the world's islands on a former rubbish hill.", "Palmetum of Santa Cruz de Tenerife"]
- name: Monaco
  country: MC
  center: [43.737, 7.421]
  stay: La Condamine
  getAround: transit
  food: "Barbajuan fritters and socca at the Condamine market."
  tip: "Free public lifts and escalators save most of the climbs."
  sights:
    - [Oceanographic Museum, 43.7308, 7.4254, aquarium, 110, "Reef tanks and whale skeletons in a cliff-face palace.", "Oceanographic Museum of Monaco"]
    - [Prince's Palace, 43.7314, 7.42, landmark, 40, "The guard changes just before noon.", "Prince's Palace of Monaco"]
    - [Casino Square, 43.7393, 7.4277, square, 45, "Belle Époque fronts and parked supercars; the gaming rooms ask for a passport.", "Monte Carlo Casino"]
    - [Monaco Cathedral, 43.7303, 7.4227, worship, 25, "Grace Kelly is buried behind the altar."]
    - [Port Hercule, 43.735, 7.4225, street, 40, "Walk part of the Grand Prix circuit beside the yachts.", "Port Hercules"]
- name: Paphos
  country: CY
  center: [34.76, 32.415]
  stay: Kato Paphos
  food: "Meze, grilled halloumi and slow-baked lamb."
  tip: "The archaeological sites have almost no shade, so go at opening time."
  sights:
    - [Paphos Archaeological Park, 34.7575, 32.406, ruins, 140, "Roman villas with their mosaic floors in place.", "Paphos Archaeological Park"]
    - [Tombs of the Kings, 34.775, 32.407, ruins, 80, "Pillared courts cut down into the rock.", "Tombs of the Kings (Paphos)"]
    - [Paphos Castle, 34.7536, 32.407, castle, 30, "A squat fort at the end of the harbour.", "Paphos Castle"]
    - [Ktima, 34.778, 32.42, neighbourhood, 60, "The upper town, with a covered market and murals."]
    - [Coral Bay, 34.854, 32.369, beach, 140, "A crescent of sand between two headlands."]
- name: Goa
  country: IN
  center: [15.4989, 73.8278]
  stay: Panaji
  food: "Fish curry with rice, pork vindaloo and layered bebinca."
  tip: "The sea is closed to swimmers in the monsoon, from June to September."
  sights:
    - [Basilica of Bom Jesus, 15.5009, 73.9116, worship, 50, "Bare red stone outside, and Francis Xavier's tomb within.", "Basilica of Bom Jesus"]
    - [Fontainhas, 15.4961, 73.8315, neighbourhood, 80, "Ochre and blue Portuguese houses with tiled nameplates.", "Fontainhas (quarter)"]
    - [Se Cathedral, 15.5039, 73.9122, worship, 40, "A vast white church that has lost one of its towers.", "Se Cathedral"]
    - [Fort Aguada, 15.4924, 73.7735, castle, 60, "A lighthouse and a cistern that watered the fleets.", "Fort Aguada"]
    - [Candolim Beach, 15.517, 73.762, beach, 150, "Long sand lined with seasonal shacks.", "Candolim"]
    - [Chapora Fort, 15.606, 73.7365, viewpoint, 50, "Low red walls above Vagator's coves.", "Chapora Fort"]
    - [Anjuna Beach, 15.574, 73.7405, beach, 130, "Rocky bays, and a flea market on dry-season Wednesdays.", "Anjuna"]
- name: Koh Samui
  country: TH
  center: [9.5317, 100.0617]
  stay: Chaweng
  food: "Southern sour curry, grilled fish and coconut ice cream."
  tip: "Shared pickup trucks circle the ring road by day; agree the fare before climbing in."
  sights:
    - [Big Buddha Temple, 9.5708, 100.06, worship, 45, "A gold figure on an islet, up a serpent staircase.", "Wat Phra Yai"]
    - [Chaweng Beach, 9.529, 100.064, beach, 150, "The island's longest stretch of white sand."]
    - [Fisherman's Village, 9.5595, 100.03, neighbourhood, 80, "Wooden shophouses along Bophut's shore."]
    - [Wat Plai Laem, 9.5713, 100.067, worship, 40, "An eighteen-armed Guanyin stands in a fish pond.", "Wat Plai Laem"]
    - [Na Muang Waterfall, 9.466, 99.984, nature, 75, "Purple rock and a pool for swimming."]
    - [Hin Ta and Hin Yai, 9.452, 100.0395, landmark, 30, "Suggestive granite rocks by the sea."]
    - [Lamai Beach, 9.466, 100.05, beach, 130, "Deeper water and fewer people than Chaweng."]
- name: Maui
  country: US
  center: [20.8893, -156.4729]
  stay: Kahului
  food: "Poke, plate lunches and shave ice."
  tip: "Sunrise on Haleakalā needs a reservation, and the road to Hāna takes a whole day."
  sights:
    - [Iao Valley, 20.8808, -156.545, nature, 75, "A green spire in a rainy gorge; visitors book a time.", "Iao Valley"]
    - [Wailea Beach, 20.683, -156.4435, beach, 160, "Calm in the morning, with a shore path past the resorts."]
    - [Hookipa Beach, 20.9337, -156.3575, beach, 70, "Windsurfers offshore, and turtles resting on the sand."]
    - [Paia, 20.916, -156.381, neighbourhood, 70, "A sugar town turned to surf shops and cafés.", "Paia, Hawaii"]
    - [Maui Ocean Center, 20.7925, -156.512, aquarium, 120, "Hawaiian reef life and a tunnel under the sharks.", "Maui Ocean Center"]
    - [Makawao, 20.854, -156.3105, neighbourhood, 60, "Cowboy shopfronts and galleries on the volcano's slope.", "Makawao, Hawaii"]
- name: Tulum
  country: MX
  center: [20.212, -87.463]
  food: "Cochinita pibil, ceviche and tacos al pastor."
  tip: "Rinse off sunscreen before a cenote, and carry pesos for the gate."
  sights:
    - [Tulum Ruins, 20.2147, -87.429, ruins, 130, "A walled Maya port on a cliff; come as it opens.", "Tulum"]
    - [Gran Cenote, 20.2465, -87.464, nature, 100, "Snorkel with turtles under stalactites."]
    - [Playa Paraíso, 20.2025, -87.4335, beach, 150, "White sand just south of the ruins."]
    - [Cenote Dos Ojos, 20.3248, -87.391, nature, 130, "Two flooded caverns of very clear water.", "Sistema Dos Ojos"]
    - [Muyil, 20.0788, -87.6135, ruins, 110, "A jungle pyramid, and a boardwalk to the Sian Ka'an lagoon.", "Muyil"]
- name: Cairns
  country: AU
  center: [-16.9215, 145.775]
  food: "Barramundi, mud crab and tropical fruit."
  tip: "Reef boats leave the marina at about eight and take the whole day, so keep one free."
  sights:
    - [Cairns Esplanade Lagoon, -16.9195, 145.7785, park, 90, "A free saltwater pool, since the shore is mud and crocodiles."]
    - [Skyrail Rainforest Cableway, -16.848, 145.695, nature, 270, "Glide over the canopy to Kuranda, with stops at the gorge.", "Skyrail Rainforest Cableway"]
    - [Cairns Botanic Gardens, -16.8995, 145.7475, garden, 100, "Gingers, butterflies and a swamp boardwalk."]
    - [Cairns Aquarium, -16.9183, 145.7738, aquarium, 100, "It follows the water from rainforest creeks to the reef."]
    - [Palm Cove, -16.745, 145.672, beach, 140, "Paperbark trees on the sand; swim inside the stinger net."]
