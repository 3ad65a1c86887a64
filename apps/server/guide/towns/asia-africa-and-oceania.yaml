# A sight is [name, latitude, longitude, kind, minutes, note, English Wikipedia title if known, { hours, months } if limited].
- name: Adelaide
  country: AU
  center: [-34.927, 138.600]
  food: "Gouger Street's Asian kitchens, and Barossa wine."
  tip: "The Central Market is closed on Sundays and Mondays."
  sights:
    - [Adelaide Central Market, -34.9295, 138.5975, market, 60, "Produce and lunch counters since 1869.", "Adelaide_Central_Market"]
    - [Art Gallery of South Australia, -34.9206, 138.604, gallery, 90, "Australian art, hung by theme.", "Art_Gallery_of_South_Australia"]
    - [Adelaide Botanic Garden, -34.918, 138.611, garden, 80, "A Victorian palm house and giant water lilies.", "Adelaide_Botanic_Garden"]
    - [South Australian Museum, -34.9207, 138.603, museum, 80, "A great collection of Aboriginal objects.", "South_Australian_Museum"]
    - [Glenelg Beach, -34.98, 138.511, beach, 110, "At the end of the tram line."]
    - [Adelaide Oval, -34.9156, 138.596, landmark, 60, "Tours take in the old scoreboard.", "Adelaide_Oval"]
- name: Amman
  country: JO
  center: [31.952, 35.934]
  food: "Mansaf, falafel and knafeh."
  tip: "The Jordan Pass covers the visa and most sites if bought before arrival."
  sights:
    - [Amman Citadel, 31.9547, 35.934, ruins, 100, "A Roman temple and an Umayyad palace on the hilltop.", "Amman_Citadel"]
    - [Roman Theatre, 31.9517, 35.9393, ruins, 50, "Six thousand seats cut into the hill."]
    - [The Jordan Museum, 31.9455, 35.927, museum, 90, "Dead Sea scrolls and very early statues.", "The_Jordan_Museum"]
    - [Downtown souks, 31.95, 35.934, market, 60, "Spices, gold and sweets around the Husseini mosque."]
    - [Rainbow Street, 31.9495, 35.927, street, 45, "Cafés and terraces."]
    - [King Abdullah I Mosque, 31.9617, 35.913, worship, 35, "A blue dome, open to visitors.", "King_Abdullah_I_Mosque"]
- name: Aswan
  country: EG
  center: [24.089, 32.899]
  food: "Nubian tagines and Nile fish."
  tip: "Agree the price of any boat, there and back, before you board."
  sights:
    - [Philae temple, 24.0253, 32.884, ruins, 150, "The temple of Isis, reached by launch."]
    - [Nubian Museum, 24.0794, 32.889, museum, 90, "The land that the dam flooded.", "Nubian_Museum"]
    - [Corniche feluccas, 24.09, 32.896, nature, 80, "Sail round Elephantine Island."]
    - [Unfinished obelisk, 24.077, 32.8955, ruins, 40, "Still lying in its granite quarry.", "Unfinished_obelisk"]
    - [Aswan Souk, 24.095, 32.9, market, 50, "Hibiscus, spices and baskets."]
    - [Aswan High Dam, 23.97, 32.878, landmark, 30, "With Lake Nasser behind it."]
- name: Busan
  aliases: [Pusan]
  country: KR
  center: [35.130, 129.050]
  food: "Raw fish, pork soup and seed-filled pancakes."
  tip: "The sights lie far apart along the coast, so group them by side of town."
  sights:
    - [Gamcheon Culture Village, 35.0975, 129.0106, neighbourhood, 100, "Painted houses stacked up a hillside.", "Gamcheon_Culture_Village"]
    - [Haedong Yonggungsa, 35.188, 129.223, worship, 70, "A temple on the rocks by the sea.", "Haedong_Yonggungsa"]
    - [Jagalchi Market, 35.0966, 129.0305, market, 60, "Choose a fish downstairs and eat it upstairs.", "Jagalchi_Market"]
    - [Haeundae Beach, 35.1587, 129.16, beach, 90, "The best-known beach, with a coast walk.", "Haeundae_Beach"]
    - [Taejongdae, 35.053, 129.087, nature, 100, "Cliffs and a lighthouse.", Taejongdae]
    - [Gwangalli Beach, 35.153, 129.119, beach, 60, "Faces the lit-up Gwangan Bridge.", "Gwangalli_Beach"]
    - [Beomeosa, 35.284, 129.069, worship, 90, "A mountain monastery founded in 678.", Beomeosa]
- name: Chengdu
  country: CN
  center: [30.657, 104.066]
  food: "Hotpot and mapo tofu, with numbing pepper."
  tip: "Pandas are active before ten; book with your passport."
  sights:
    - [Chengdu Research Base of Giant Panda Breeding, 30.739, 104.142, zoo, 190, "Giant and red pandas in bamboo groves.", "Chengdu_Research_Base_of_Giant_Panda_Breeding"]
    - [People's Park, 30.6597, 104.055, park, 70, "Tea in bamboo chairs by the lake."]
    - [Wuhou Shrine, 30.646, 104.047, worship, 100, "Heroes of the Three Kingdoms, beside Jinli street."]
    - [Kuanzhai Alley, 30.6665, 104.051, street, 60, "Qing courtyards with snacks and teahouses."]
    - [Wenshu Monastery, 30.678, 104.07, worship, 60, "A working temple with a vegetarian kitchen."]
    - [Du Fu Thatched Cottage, 30.6625, 104.026, garden, 80, "The Tang poet's garden.", "Du_Fu_Thatched_Cottage"]
- name: Christchurch
  country: NZ
  center: [-43.531, 172.636]
  food: "Lamb and Canterbury wine along Oxford Terrace."
  tip: "The centre is flat, and a heritage tram loops round it."
  sights:
    - [Christchurch Botanic Gardens, -43.53, 172.62, garden, 90, "In a bend of the Avon, with punts."]
    - [International Antarctic Centre, -43.489, 172.547, museum, 140, "A storm room and little penguins.", "International_Antarctic_Centre"]
    - [Quake City, -43.5285, 172.632, museum, 60, "The earthquakes of 2010 and 2011."]
    - [Christchurch Art Gallery, -43.5306, 172.631, gallery, 70, "New Zealand art behind a wave of glass.", "Christchurch_Art_Gallery"]
    - [Riverside Market, -43.534, 172.634, market, 45, "An indoor food hall.", "Riverside_Market"]
    - [Cardboard Cathedral, -43.532, 172.643, worship, 20, "Shigeru Ban's stand-in of paper tubes.", "Cardboard_Cathedral"]
    - [Christchurch Gondola, -43.581, 172.709, viewpoint, 90, "The plains, the Alps and Lyttelton Harbour.", "Christchurch_Gondola"]
- name: Da Nang
  country: VN
  center: [16.066, 108.223]
  food: "Mì Quảng noodles and seafood by the beach."
  tip: "The Dragon Bridge breathes fire on weekend evenings."
  sights:
    - [Marble Mountains, 16.004, 108.263, nature, 110, "Cave shrines inside limestone hills."]
    - [My Khe Beach, 16.056, 108.248, beach, 110, "Long sand, busiest at dawn."]
    - [Linh Ung Pagoda, 16.1, 108.278, worship, 60, "A tall white Lady Buddha on Sơn Trà."]
    - [Museum of Cham Sculpture, 16.0603, 108.2233, museum, 70, "Sandstone gods from Mỹ Sơn and other sites.", "Museum_of_Cham_Sculpture"]
    - [Dragon Bridge, 16.061, 108.227, landmark, 25, "A steel dragon across the Hàn."]
    - [Han Market, 16.068, 108.224, market, 35, "Dried fruit, coffee and tailors."]
- name: Essaouira
  country: MA
  center: [31.513, -9.770]
  food: "Grilled sardines and fish tagine."
  tip: "The wind rises in the afternoon, so take a jacket even in summer."
  sights:
    - [Medina of Essaouira, 31.5135, -9.769, neighbourhood, 100, "White and blue lanes of woodworkers.", "Medina_of_Essaouira"]
    - [Skala de la Kasbah, 31.5145, -9.7727, viewpoint, 35, "Bronze cannon facing the surf."]
    - [Fishing port, 31.5095, -9.7745, market, 45, "Blue boats and the day's catch."]
    - [Essaouira Beach, 31.503, -9.764, beach, 90, "Kitesurfers and camels."]
    - [Place Moulay Hassan, 31.512, -9.772, square, 25, "Café terraces and musicians."]
- name: Fukuoka
  country: JP
  center: [33.590, 130.401]
  food: "Pork-bone ramen at the evening street stalls."
  tip: "The subway reaches the airport in about ten minutes."
  sights:
    - [Ōhori Park, 33.586, 130.376, park, 70, "A lake crossed by a chain of islands.", "Ōhori_Park"]
    - [Kushida Shrine, 33.593, 130.4105, worship, 35, "A towering festival float stands here all year.", "Kushida_Shrine"]
    - [Fukuoka Castle, 33.5845, 130.383, ruins, 50, "Stone ramparts among cherry trees.", "Fukuoka_Castle"]
    - [Tōchō-ji, 33.595, 130.414, worship, 30, "A great seated wooden Buddha.", Tōchō-ji]
    - [Fukuoka Tower, 33.593, 130.3515, viewpoint, 60, "Above Momochi beach."]
    - [Dazaifu Tenmangū, 33.5215, 130.535, worship, 100, "The shrine of learning, among plum trees.", "Dazaifu_Tenmangū"]
- name: George Town
  aliases: [Penang]
  country: MY
  center: [5.417, 100.335]
  food: "Char kway teow and assam laksa at hawker stalls."
  tip: "Many stalls keep their own hours and close when they sell out."
  sights:
    - [Armenian Street, 5.4153, 100.337, street, 70, "Shophouses and the well-known murals."]
    - [Khoo Kongsi, 5.4145, 100.337, worship, 40, "The most ornate of the clan temples."]
    - [Penang Hill, 5.408, 100.277, viewpoint, 140, "A steep funicular to cooler air.", "Penang_Hill"]
    - [Kek Lok Si, 5.3997, 100.2737, worship, 90, "A hillside temple with a giant Guanyin.", "Kek_Lok_Si"]
    - [Pinang Peranakan Mansion, 5.4178, 100.341, museum, 60, "A rich Straits Chinese home."]
    - [Chew Jetty, 5.4125, 100.34, neighbourhood, 35, "A clan village on stilts."]
    - [Cheong Fatt Tze Mansion, 5.4215, 100.335, museum, 50, "The indigo house, seen on a tour."]
- name: Hiroshima
  country: JP
  center: [34.393, 132.458]
  food: "Layered okonomiyaki and oysters."
  tip: "Keep half a day for Miyajima, and check the tide for its gate."
  sights:
    - [Hiroshima Peace Memorial Museum, 34.3915, 132.452, museum, 110, "The bombing, through what its victims left.", "Hiroshima_Peace_Memorial_Museum"]
    - [Atomic Bomb Dome, 34.3955, 132.4536, ruins, 45, "Kept as it stood, at the head of the Peace Park."]
    - [Shukkei-en, 34.4, 132.4675, garden, 50, "Miniature landscapes round a pond.", Shukkei-en]
    - [Hiroshima Castle, 34.4027, 132.459, castle, 45, "A rebuilt keep inside its moat."]
    - [Hondōri, 34.3935, 132.458, street, 35, "A covered shopping street near the okonomiyaki stalls.", Hondōri]
    - [Mitaki-dera, 34.42, 132.438, worship, 60, "A mossy hillside temple with three waterfalls."]
- name: Hobart
  country: AU
  center: [-42.883, 147.329]
  food: "Oysters, scallop pie and cool-climate wine."
  tip: "Salamanca's market is on Saturdays, and Mona closes on some weekdays."
  sights:
    - [Museum of Old and New Art, -42.8127, 147.261, gallery, 200, "Provoking art in sandstone caverns, best reached by its ferry.", "Museum_of_Old_and_New_Art"]
    - [kunanyi / Mount Wellington, -42.896, 147.237, viewpoint, 100, "A windy summit 1,271 m above the harbour."]
    - [Salamanca Place, -42.8865, 147.332, street, 60, "Sandstone warehouses with galleries."]
    - [Battery Point, -42.89, 147.333, neighbourhood, 50, "Seafarers' cottages up Kelly's Steps.", "Battery_Point"]
    - [Tasmanian Museum and Art Gallery, -42.8818, 147.332, museum, 80, "The thylacine and the island's first people.", "Tasmanian_Museum_and_Art_Gallery"]
    - [Royal Tasmanian Botanical Gardens, -42.865, 147.331, garden, 70, "With a chilled subantarctic house.", "Royal_Tasmanian_Botanical_Gardens"]
    - [Cascades Female Factory, -42.894, 147.299, ruins, 60, "Where convict women were held.", "Cascades_Female_Factory"]
- name: Hoi An
  country: VN
  center: [15.878, 108.328]
  food: "Cao lầu noodles, white rose dumplings and bánh mì."
  tip: "One old-town ticket admits you to several houses and halls."
  sights:
    - [Hoi An Ancient Town, 15.877, 108.328, neighbourhood, 100, "Yellow merchants' houses, lit by lanterns at dusk."]
    - [Japanese Bridge, 15.8771, 108.326, landmark, 20, "A roofed bridge with a small temple."]
    - [Fujian Assembly Hall, 15.8777, 108.3308, worship, 30, "Incense coils for the goddess of the sea."]
    - [Tan Ky House, 15.8765, 108.3277, museum, 25, "A trader's home, with flood heights marked on the wall."]
    - [Hoi An Market, 15.877, 108.3315, market, 40, "Herbs, fish and noodle stalls."]
    - [An Bang Beach, 15.914, 108.34, beach, 120, "A short cycle through rice fields."]
    - [Tra Que Village, 15.902, 108.337, garden, 60, "Herb gardens and cooking classes."]
- name: Huế
  country: VN
  center: [16.466, 107.590]
  food: "Spicy beef noodle soup and small steamed rice cakes."
  tip: "The tombs are spread out, so hire a driver for half a day."
  sights:
    - [Imperial City, 16.4697, 107.578, palace, 170, "The moated court of the Nguyễn emperors."]
    - [Thiên Mụ Pagoda, 16.453, 107.545, worship, 45, "Seven storeys above the Perfume River."]
    - [Tomb of Khải Định, 16.399, 107.59, landmark, 55, "Dark concrete outside, glittering mosaic within.", "Tomb_of_Khải_Định"]
    - [Tomb of Tự Đức, 16.433, 107.565, garden, 70, "Pavilions among pines and a lotus lake.", "Tomb_of_Tự_Đức"]
    - [Tomb of Minh Mạng, 16.3875, 107.57, garden, 70, "Courts and lakes on one long axis."]
    - [Đông Ba Market, 16.4725, 107.5887, market, 40, "Conical hats and street food."]
- name: Jodhpur
  country: IN
  center: [26.293, 73.023]
  food: "Stuffed chilli fritters and saffron lassi."
  tip: "Take the fort's audio guide, then walk down into the blue lanes."
  sights:
    - [Mehrangarh, 26.298, 73.019, castle, 170, "Carved palaces on a sheer rock.", Mehrangarh]
    - [Jaswant Thada, 26.304, 73.025, landmark, 40, "A white marble cenotaph.", "Jaswant_Thada"]
    - [Sardar Market, 26.295, 73.024, market, 50, "Spices and cloth round the clock tower."]
    - [Toorji ka Jhalra, 26.2965, 73.023, landmark, 20, "A deep sandstone stepwell."]
    - [Umaid Bhawan Palace, 26.281, 73.047, palace, 60, "An Art Deco palace with a small museum.", "Umaid_Bhawan_Palace"]
    - [Mandore Gardens, 26.353, 73.033, garden, 60, "Royal cenotaphs and langurs."]
- name: Kanazawa
  country: JP
  center: [36.563, 136.654]
  food: "Crab, sweet prawns and rice bowls piled with fish."
  tip: "A loop bus from the station passes all the main sights."
  sights:
    - [Kenroku-en, 36.562, 136.6625, garden, 90, "One of Japan's three great gardens.", Kenroku-en]
    - [Higashi Chaya District, 36.5725, 136.6665, neighbourhood, 60, "Teahouses and gold-leaf shops."]
    - [Ōmichō Market, 36.5717, 136.656, market, 50, "Seafood stalls, best before lunch."]
    - [Kanazawa Castle, 36.565, 136.659, castle, 50, "White walls and rebuilt wooden storehouses."]
    - ["21st Century Museum of Contemporary Art", 36.561, 136.658, gallery, 80, "A round glass museum."]
    - [Nagamachi, 36.564, 136.65, neighbourhood, 50, "Samurai houses behind earthen walls."]
- name: Kandy
  country: LK
  center: [7.293, 80.638]
  food: "Rice and curry, and hoppers."
  tip: "Cover shoulders and knees for the temple, and book the hill train early."
  sights:
    - [Temple of the Tooth, 7.2936, 80.6413, worship, 90, "Drummers mark the daily offerings to the relic.", "Temple_of_the_Tooth"]
    - [Royal Botanical Gardens, 7.271, 80.596, garden, 130, "Palm avenues and orchids at Peradeniya."]
    - [Kandy Lake, 7.291, 80.641, park, 45, "A shaded walk round the last king's lake.", "Kandy_Lake"]
    - [Bahirawakanda, 7.2955, 80.631, viewpoint, 40, "A white Buddha above the town.", Bahirawakanda]
    - [Udawatta Kele, 7.299, 80.643, nature, 90, "Royal forest behind the temple."]
- name: Kochi
  aliases: [Cochin]
  country: IN
  center: [9.965, 76.244]
  food: "Fish curry with appam."
  tip: "The synagogue closes to visitors on Saturdays and Jewish holidays."
  sights:
    - [Chinese fishing nets, 9.968, 76.242, landmark, 45, "Counterweighted nets along the harbour mouth."]
    - [Mattancherry Palace, 9.958, 76.259, palace, 55, "Murals of the Ramayana.", "Mattancherry_Palace"]
    - [Paradesi Synagogue, 9.957, 76.2596, worship, 50, "Blue Chinese tiles, among spice and antique shops.", "Paradesi_Synagogue"]
    - [St. Francis Church, 9.966, 76.241, worship, 25, "Vasco da Gama's first grave."]
    - [Princess Street, 9.9665, 76.243, street, 40, "Dutch and Portuguese houses, now cafés."]
    - [Santa Cruz Cathedral Basilica, 9.965, 76.2436, worship, 20, "Painted ceilings behind a white front."]
- name: Luang Prabang
  country: LA
  center: [19.890, 102.136]
  food: "Laap, river weed and sticky rice."
  tip: "Watch the dawn alms round quietly, from across the street."
  sights:
    - [Wat Xieng Thong, 19.8973, 102.143, worship, 60, "Sweeping roofs and a tree-of-life mosaic.", "Wat_Xieng_Thong"]
    - [Mount Phousi, 19.89, 102.137, viewpoint, 50, "Some 300 steps to a view of both rivers."]
    - [Royal Palace, 19.892, 102.136, palace, 70, "The last kings' home and the Phra Bang Buddha."]
    - [Kuang Si Falls, 19.749, 101.992, nature, 170, "Turquoise pools to swim in.", "Kuang_Si_Falls"]
    - [Morning Market, 19.891, 102.134, market, 35, "Forest produce laid out along a lane."]
    - [Traditional Arts and Ethnology Centre, 19.8875, 102.136, museum, 45, "Textiles of the hill peoples."]
- name: Muscat
  country: OM
  center: [23.600, 58.500]
  food: "Slow-roasted shuwa, grilled fish and halwa."
  tip: "The Grand Mosque admits visitors only in the morning, and not on Fridays."
  sights:
    - [Mutrah Souq, 23.62, 58.564, market, 70, "Frankincense and silver behind the corniche."]
    - [Sultan Qaboos Grand Mosque, 23.584, 58.389, worship, 80, "A vast carpet and chandelier; mornings only.", "Sultan_Qaboos_Grand_Mosque"]
    - [National Museum, 23.612, 58.594, museum, 100, "Ships, forts and frankincense."]
    - [Al Alam Palace, 23.616, 58.5947, landmark, 30, "Blue and gold, between two Portuguese forts.", "Al_Alam_Palace"]
    - [Royal Opera House Muscat, 23.614, 58.468, theatre, 45, "Marble and carved teak."]
    - [Qurum Beach, 23.622, 58.475, beach, 70, "Where the city walks at sunset."]
- name: Nara
  aliases: [Nara-shi]
  country: JP
  center: [34.683, 135.829]
  food: "Sushi in persimmon leaves, and fresh-pounded mochi."
  tip: "The deer are wild: feed them only the crackers, and put maps away."
  sights:
    - [Tōdai-ji, 34.689, 135.84, worship, 80, "The Great Buddha in its enormous wooden hall.", Tōdai-ji]
    - [Nara Park, 34.685, 135.843, park, 60, "More than a thousand deer roam here.", "Nara_Park"]
    - [Kasuga-taisha, 34.6814, 135.8484, worship, 60, "A forest shrine hung with bronze lanterns.", Kasuga-taisha]
    - [Kōfuku-ji, 34.683, 135.831, worship, 50, "Its treasure hall has the three-faced Ashura.", Kōfuku-ji]
    - [Isui-en, 34.686, 135.8375, garden, 45, "A garden that borrows the temple gate and hills.", Isui-en]
    - [Naramachi, 34.677, 135.83, neighbourhood, 60, "Latticed merchants' houses."]
    - [Nara National Museum, 34.6837, 135.8365, museum, 80, "Buddhist sculpture.", "Nara_National_Museum"]
- name: Perth
  country: AU
  center: [-31.953, 115.859]
  food: "Rock lobster, and Asian kitchens in Northbridge."
  tip: "Buses are free in the centre; swim in the morning, before the sea breeze."
  sights:
    - [Kings Park, -31.961, 115.84, park, 120, "Wildflowers and a treetop walk above the Swan."]
    - [WA Museum Boola Bardip, -31.9497, 115.8625, museum, 110, "The state's land and peoples, and a blue whale."]
    - [Cottesloe Beach, -31.995, 115.751, beach, 110, "Norfolk pines and Indian Ocean sunsets.", "Cottesloe_Beach"]
    - [Fremantle Prison, -32.055, 115.753, museum, 100, "Built by convicts, and seen on a tour."]
    - [Elizabeth Quay, -31.958, 115.857, square, 40, "The riverfront and the Bell Tower."]
    - [Art Gallery of Western Australia, -31.9505, 115.8607, gallery, 70, "Aboriginal art and a roof terrace."]
- name: Phnom Penh
  country: KH
  center: [11.565, 104.925]
  food: "Fish amok and pepper crab."
  tip: "Book tuk-tuks by app, and hold bags away from the road."
  sights:
    - [Royal Palace, 11.564, 104.931, palace, 100, "The throne hall and the Silver Pagoda."]
    - [Tuol Sleng Genocide Museum, 11.5494, 104.9177, museum, 110, "The Khmer Rouge's prison; hard going, and not for young children.", "Tuol_Sleng_Genocide_Museum"]
    - [National Museum of Cambodia, 11.5657, 104.929, museum, 80, "Khmer sculpture round a courtyard.", "National_Museum_of_Cambodia"]
    - [Choeung Ek, 11.484, 104.902, ruins, 90, "The memorial at the killing fields."]
    - [Central Market, 11.5696, 104.921, market, 45, "Under an Art Deco dome."]
    - [Wat Phnom, 11.576, 104.923, worship, 30, "The hill that gave the city its name.", "Wat_Phnom"]
- name: Samarkand
  country: UZ
  center: [39.655, 66.975]
  food: "Plov at lunchtime, and shashlik at night."
  tip: "Fast trains from Tashkent sell out, so book early."
  sights:
    - [Registan, 39.6547, 66.9757, square, 110, "Three tiled madrasas face one another.", Registan]
    - [Shah-i-Zinda, 39.663, 66.988, landmark, 70, "A lane of turquoise tombs."]
    - [Gur-e-Amir, 39.6485, 66.969, landmark, 45, "Timur's tomb under a ribbed dome.", Gur-e-Amir]
    - [Bibi-Khanym Mosque, 39.6606, 66.98, worship, 40, "Once among the largest in the world.", "Bibi-Khanym_Mosque"]
    - [Siyob Bazaar, 39.662, 66.98, market, 40, "Round loaves, nuts and dried fruit.", "Siyob_Bazaar"]
    - [Ulugh Beg Observatory, 39.675, 67.0056, ruins, 40, "The buried arc of a giant sextant.", "Ulugh_Beg_Observatory"]
- name: Sapporo
  country: JP
  center: [43.061, 141.354]
  food: "Miso ramen, soup curry and grilled lamb."
  tip: "Underground walkways join the station to Susukino, which helps in snow."
  sights:
    - [Odori Park, 43.06, 141.348, park, 45, "The strip where the snow festival is held.", "Odori_Park"]
    - [Mount Moiwa, 43.0225, 141.322, viewpoint, 100, "A ropeway to a view of the whole grid.", "Mount_Moiwa"]
    - [Sapporo Beer Museum, 43.0715, 141.369, museum, 70, "A brick brewery with a tasting hall."]
    - [Hokkaidō Shrine, 43.054, 141.3075, worship, 50, "In the woods of Maruyama Park.", "Hokkaidō_Shrine"]
    - [Nijō Market, 43.058, 141.3585, market, 40, "Crab and sea urchin for breakfast."]
    - [Moerenuma Park, 43.123, 141.426, park, 100, "Isamu Noguchi's landscape sculpture.", "Moerenuma_Park"]
- name: Tel Aviv
  country: IL
  center: [32.072, 34.774]
  food: "Hummus, sabich and shared plates."
  tip: "Trains and most buses stop from Friday afternoon to Saturday night."
  sights:
    - [Old Jaffa, 32.054, 34.752, neighbourhood, 110, "Stone lanes above the port, and a flea market.", "Old_Jaffa"]
    - [Carmel Market, 32.068, 34.7685, market, 50, "Produce and street food."]
    - [Rothschild Boulevard, 32.064, 34.775, street, 60, "Bauhaus buildings and coffee kiosks.", "Rothschild_Boulevard"]
    - [Gordon Beach, 32.083, 34.768, beach, 100, "On the long seafront promenade."]
    - [Tel Aviv Museum of Art, 32.0775, 34.787, gallery, 100, "Israeli and modern European art.", "Tel_Aviv_Museum_of_Art"]
    - [Neve Tzedek, 32.061, 34.765, neighbourhood, 50, "The first quarter built outside Jaffa.", "Neve_Tzedek"]
- name: Udaipur
  country: IN
  center: [24.580, 73.683]
  food: "Thalis and dal baati on rooftops by the lake."
  tip: "The old lanes are too narrow for cars, so walk or take an auto-rickshaw."
  sights:
    - [City Palace, 24.576, 73.6835, palace, 150, "Mirrored rooms and peacock mosaics above the lake."]
    - [Lake Pichola, 24.574, 73.682, nature, 90, "Boats call at the island palace of Jag Mandir.", "Lake_Pichola"]
    - [Jagdish Temple, 24.5797, 73.684, worship, 30, "Carved in 1651, up a steep stair."]
    - [Bagore-ki-Haveli, 24.5797, 73.6805, museum, 50, "A lakeside mansion with folk dance in the evening.", Bagore-ki-Haveli]
    - [Saheliyon-ki-Bari, 24.603, 73.686, garden, 45, "Fountains and marble elephants.", Saheliyon-ki-Bari]
    - [Monsoon Palace, 24.593, 73.639, viewpoint, 80, "A hilltop view of the lakes and the Aravallis.", "Monsoon_Palace"]
- name: Varanasi
  aliases: [Benares]
  country: IN
  center: [25.309, 83.008]
  food: "Kachori, chaat and lassi."
  tip: "Take a boat at sunrise, and never photograph the cremations."
  sights:
    - [Dashashwamedh Ghat, 25.307, 83.01, landmark, 80, "The main steps, where the fire ceremony is held at dusk.", "Dashashwamedh_Ghat"]
    - [Kashi Vishwanath Temple, 25.311, 83.0107, worship, 70, "Shiva's golden temple; phones stay outside.", "Kashi_Vishwanath_Temple"]
    - [Sarnath, 25.381, 83.024, ruins, 140, "Where the Buddha first taught.", Sarnath]
    - [Assi Ghat, 25.289, 83.007, landmark, 45, "The southern start of the walk along the river.", "Assi_Ghat"]
    - [Ramnagar Fort, 25.2695, 83.025, castle, 60, "The maharaja's worn palace across the Ganges.", "Ramnagar_Fort"]
- name: Wellington
  country: NZ
  center: [-41.288, 174.777]
  food: "Cuba Street's kitchens, coffee and craft beer."
  tip: "The wind is real, so take a jacket and leave the umbrella."
  sights:
    - [Te Papa, -41.2905, 174.782, museum, 170, "The national museum, with a marae and a colossal squid.", "Te_Papa"]
    - [Wellington Cable Car, -41.2843, 174.774, viewpoint, 80, "Ride up and walk down through the Botanic Garden.", "Wellington_Cable_Car"]
    - [Zealandia, -41.29, 174.753, nature, 140, "A fenced valley of rare native birds."]
    - [Mount Victoria, -41.296, 174.794, viewpoint, 50, "The harbour on every side."]
    - [Cuba Street, -41.294, 174.7755, street, 45, "Vintage shops and the bucket fountain."]
    - [Wētā Workshop, -41.306, 174.824, museum, 100, "Props and effects from the films."]
- name: Yogyakarta
  aliases: [Jogja]
  country: ID
  center: [-7.797, 110.366]
  food: "Gudeg, a sweet jackfruit stew."
  tip: "Climbing Borobudur needs a ticket booked ahead."
  sights:
    - [Prambanan, -7.752, 110.4915, ruins, 150, "Ninth-century Hindu spires.", Prambanan]
    - [Kraton, -7.805, 110.364, palace, 80, "The sultan's palace, with gamelan on many mornings."]
    - [Taman Sari, -7.81, 110.359, ruins, 60, "The royal bathing pools."]
    - [Malioboro, -7.793, 110.366, street, 70, "Batik stalls down to Beringharjo market."]
    - [Sonobudoyo Museum, -7.802, 110.364, museum, 60, "Shadow puppets, masks and krises.", "Sonobudoyo_Museum"]
    - [Kotagede, -7.828, 110.399, neighbourhood, 70, "Silversmiths in the old capital.", Kotagede]
- name: Baku
  country: AZ
  center: [40.371, 49.838]
  food: "Saffron plov, stuffed qutab flatbreads and tea with jam."
  tip: "One rechargeable card pays for the metro, the buses and the airport express."
  sights:
    - [Icherisheher, 40.3663, 49.8352, neighbourhood, 80, "The walled town of caravanserais and wooden balconies.", "Old City (Baku)"]
    - [Palace of the Shirvanshahs, 40.3661, 49.8335, palace, 70, "Sandstone courts, tombs and a bath of the 1400s.", "Palace of the Shirvanshahs"]
    - [Heydar Aliyev Center, 40.3959, 49.8678, gallery, 90, "Zaha Hadid's building without a straight line.", "Heydar Aliyev Center"]
    - [Maiden Tower, 40.3661, 49.8372, castle, 40, "No one is sure what it was built for.", "Maiden Tower (Baku)"]
    - [Highland Park, 40.3575, 49.829, viewpoint, 50, "A terrace over the bay, under the Flame Towers."]
    - [Carpet Museum, 40.36, 49.8355, museum, 70, "Shaped like a rug being unrolled.", "Azerbaijan Carpet Museum"]
    - [Baku Boulevard, 40.368, 49.845, street, 60, "The long promenade by the Caspian.", "Baku Boulevard"]
- name: Yerevan
  country: AM
  center: [40.181, 44.514]
  food: "Khorovats barbecue, dolma and lavash."
  tip: "The street fountains, called pulpulaks, run with cold drinking water."
  sights:
    - [Cascade, 40.191, 44.5155, viewpoint, 75, "A giant stairway of sculpture, with Ararat on clear mornings.", "Yerevan Cascade"]
    - [Republic Square, 40.1777, 44.5126, square, 30, "Curved fronts of pink and yellow tuff.", "Republic Square, Yerevan"]
    - [Tsitsernakaberd, 40.1858, 44.4906, museum, 100, "The memorial and museum of the Armenian genocide.", "Tsitsernakaberd"]
    - [Matenadaran, 40.192, 44.521, museum, 70, "Illuminated manuscripts from fifteen centuries.", "Matenadaran"]
    - [Temple of Garni, 40.1123, 44.7302, ruins, 90, "A classical colonnade above a gorge of basalt pipes.", "Garni Temple"]
    - [History Museum of Armenia, 40.1787, 44.5142, museum, 80, "Bronze Age wagons and the oldest known leather shoe.", "History Museum of Armenia"]
    - [Vernissage, 40.175, 44.518, market, 50, "Carpets, chess sets and duduks.", "Yerevan Vernissage"]
- name: Kolkata
  country: IN
  center: [22.556, 88.352]
  food: "Kathi rolls, fish in mustard and sweet curd."
  tip: "The metro is the quickest way north and south; most museums close on Mondays."
  sights:
    - [Victoria Memorial, 22.5448, 88.3426, museum, 110, "A white marble hall of the Raj in wide gardens.", "Victoria Memorial, Kolkata"]
    - [Howrah Bridge, 22.5851, 88.3469, landmark, 50, "See it from the flower market at its foot.", "Howrah Bridge"]
    - [Indian Museum, 22.558, 88.351, museum, 110, "Buddhist railings from Bharhut, fossils and a mummy.", "Indian Museum, Kolkata"]
    - [Dakshineswar Kali Temple, 22.655, 88.3577, worship, 70, "Nine spires by the Hooghly; phones stay outside.", "Dakshineswar Kali Temple"]
    - [Kumartuli, 22.6, 88.3615, neighbourhood, 60, "Lanes where gods are modelled from straw and river clay.", "Kumortuli"]
    - [Belur Math, 22.6325, 88.3564, worship, 60, "Ramakrishna's order has its calm home here; it shuts at midday.", "Belur Math"]
    - [College Street, 22.5755, 88.3635, street, 50, "A mile of bookstalls, and the old Coffee House.", "College Street (Kolkata)"]
- name: Colombo
  country: LK
  center: [6.928, 79.846]
  food: "Hoppers, kottu and crab curry."
  tip: "Cover shoulders and knees at temples, and do not pose with your back to a Buddha."
  sights:
    - [Gangaramaya Temple, 6.9167, 79.8566, worship, 70, "A temple crammed with gifts, with a shrine on the lake.", "Gangaramaya Temple"]
    - [Galle Face Green, 6.925, 79.8445, park, 50, "Kites and prawn fritters by the ocean.", "Galle Face Green"]
    - [Colombo National Museum, 6.91, 79.861, museum, 100, "The throne and crown of the kings of Kandy.", "National Museum of Colombo"]
    - [Pettah, 6.937, 79.851, market, 80, "Each street has a trade, around a red-striped mosque."]
    - [Dutch Hospital, 6.9335, 79.8437, landmark, 35, "Low tiled courtyards, now cafés.", "Old Colombo Dutch Hospital"]
    - [Lotus Tower, 6.927, 79.8583, viewpoint, 60, "A deck in the bud, far above the city.", "Lotus Tower"]
    - [Independence Memorial Hall, 6.904, 79.869, landmark, 30, "An open pavilion guarded by stone lions.", "Independence Memorial Hall"]
- name: Casablanca
  country: MA
  center: [33.595, -7.618]
  food: "Fried fish at the central market, and couscous on Fridays."
  tip: "Non-Muslims see the great mosque only on its tours, most of which are in the morning."
  sights:
    - [Hassan II Mosque, 33.6083, -7.6325, worship, 100, "Built out over the Atlantic, with a roof that slides open.", "Hassan II Mosque"]
    - [Habous Quarter, 33.577, -7.606, neighbourhood, 80, "Arcades of booksellers, olives and pastries."]
    - [Mohammed V Square, 33.5915, -7.6195, square, 35, "Moorish and Art Deco offices around a fountain.", "Mohammed V Square"]
    - [Old Medina, 33.6, -7.619, neighbourhood, 60, "Workaday lanes that lead to a sea bastion."]
    - [Ain Diab Corniche, 33.5945, -7.677, street, 70, "Where the city strolls by the surf.", "Ain Diab"]
    - [Central Market, 33.5945, -7.6115, market, 40, "Pick oysters or fish, and a stall will serve them."]
- name: Takayama
  country: JP
  center: [36.141, 137.257]
  food: "Hida beef, and miso grilled on a magnolia leaf."
  tip: "Shops shut by five, and the festivals in April and October fill every inn."
  sights:
    - [Sanmachi Suji, 36.141, 137.2595, neighbourhood, 90, "Dark wooden merchants' houses and sake breweries."]
    - [Takayama Jinya, 36.1396, 137.2576, museum, 55, "The shogun's only surviving provincial office.", "Takayama Jin'ya"]
    - [Hida Folk Village, 36.1325, 137.235, museum, 100, "Thatched farmhouses round a pond.", "Hida Minzoku Mura Folk Village"]
    - [Miyagawa Morning Market, 36.1445, 137.258, market, 40, "Farmers' stalls by the river, until noon.", null, { hours: "07:00-12:00" }]
    - [Festival Floats Exhibition Hall, 36.148, 137.2603, museum, 45, "Gilded floats, shown in turn."]
    - [Higashiyama Walk, 36.1435, 137.265, park, 70, "A path past a dozen temples."]
- name: Hakone
  country: JP
  center: [35.233, 139.106]
  getAround: transit
  food: "Kaiseki at an inn, and eggs boiled black in the springs."
  tip: "The Hakone Free Pass covers the train, ropeway, boat and buses of the loop."
  sights:
    - [Hakone Open-Air Museum, 35.2448, 139.0513, gallery, 120, "Sculpture on a hillside, and a Picasso hall.", "Hakone Open-Air Museum"]
    - [Ōwakudani, 35.2435, 139.0195, nature, 70, "Steaming vents under the ropeway.", "Ōwakudani"]
    - [Hakone Shrine, 35.2047, 139.0255, worship, 50, "A red gate standing in the lake.", "Hakone Shrine"]
    - [Lake Ashi, 35.2005, 139.0305, nature, 70, "Boats with Fuji behind on clear days.", "Lake Ashi"]
    - [Hakone Checkpoint, 35.1925, 139.026, museum, 40, "The rebuilt barrier on the Tōkaidō."]
    - [Pola Museum of Art, 35.2567, 139.021, gallery, 90, "Impressionists in a beech forest.", "Pola Museum of Art"]
- name: Nagasaki
  country: JP
  center: [32.748, 129.876]
  food: "Champon noodles and castella."
  tip: "A day ticket covers the trams to nearly every sight."
  sights:
    - [Nagasaki Atomic Bomb Museum, 32.7727, 129.8645, museum, 90, "The ninth of August 1945, and after.", "Nagasaki Atomic Bomb Museum"]
    - [Nagasaki Peace Park, 32.776, 129.8635, park, 40, "Above the hypocentre.", "Nagasaki Peace Park"]
    - [Glover Garden, 32.7343, 129.869, garden, 80, "Foreign merchants' houses over the harbour.", "Glover Garden"]
    - [Dejima, 32.7435, 129.873, museum, 70, "The Dutch trading post, rebuilt.", "Dejima"]
    - [Mount Inasa, 32.7535, 129.8495, viewpoint, 75, "A ropeway to the harbour view.", "Mount Inasa"]
    - [Meganebashi, 32.7472, 129.88, landmark, 20, "A stone bridge of 1634.", "Megane Bridge"]
- name: Gyeongju
  country: KR
  center: [35.838, 129.212]
  food: "Ssambap and red-bean bread."
  tip: "The fast-train station is 20 minutes out by bus."
  sights:
    - [Bulguksa, 35.79, 129.332, worship, 95, "Silla's great temple, on stone terraces.", "Bulguksa"]
    - [Daereungwon, 35.8385, 129.2125, park, 65, "Grassy royal tombs, one of them open."]
    - [Donggung Palace and Wolji Pond, 35.8347, 129.2266, garden, 55, "Pavilions mirrored in the water.", "Donggung Palace and Wolji Pond"]
    - [Seokguram, 35.795, 129.349, worship, 60, "A granite Buddha in a mountain grotto.", "Seokguram"]
    - [Gyeongju National Museum, 35.8293, 129.228, museum, 100, "Gold crowns and a giant bell.", "Gyeongju National Museum"]
    - [Cheomseongdae, 35.8347, 129.219, landmark, 25, "An observatory of the seventh century.", "Cheomseongdae"]
- name: Tainan
  country: TW
  center: [22.993, 120.203]
  food: "Danzai noodles, beef soup and milkfish."
  tip: "The high-speed station is 25 minutes from town by local train."
  sights:
    - [Chihkan Tower, 22.9975, 120.2025, castle, 45, "Pavilions on a Dutch fort.", "Fort Provintia"]
    - [Tainan Confucius Temple, 22.9905, 120.204, worship, 45, "Taiwan's first school.", "Tainan Confucian Temple"]
    - [Fort Zeelandia, 23.0015, 120.1607, castle, 60, "The Dutch stronghold at Anping.", "Fort Zeelandia (Taiwan)"]
    - [Anping Tree House, 23.0038, 120.1597, landmark, 45, "A warehouse swallowed by banyans.", "Anping Tree House"]
    - [Shennong Street, 22.9975, 120.1967, street, 40, "Old shop houses hung with lanterns."]
    - [Chimei Museum, 22.9347, 120.226, museum, 140, "Violins, arms and Western art.", "Chimei Museum"]
- name: Hangzhou
  country: CN
  center: [30.255, 120.163]
  food: "Dongpo pork and Longjing tea."
  tip: "Avoid the lake on national holidays, and reserve Lingyin a day ahead."
  sights:
    - [West Lake, 30.2585, 120.147, nature, 140, "Causeways, willows and boats to the islands.", "West Lake"]
    - [Lingyin Temple, 30.2428, 120.0967, worship, 130, "Halls beside a cliff of carved Buddhas.", "Lingyin Temple"]
    - [Leifeng Pagoda, 30.2338, 120.145, viewpoint, 55, "Rebuilt over its ruins.", "Leifeng Pagoda"]
    - [Longjing Village, 30.222, 120.101, nature, 90, "Tea terraces in the hills."]
    - [Hefang Street, 30.2422, 120.165, street, 60, "Old pharmacies and snack stalls."]
- name: Ayutthaya
  country: TH
  center: [14.355, 100.566]
  food: "Boat noodles and river prawns."
  tip: "Hire a bicycle or a tuk-tuk by the hour, and start early."
  sights:
    - [Wat Mahathat, 14.357, 100.5675, ruins, 55, "A Buddha's head held in tree roots.", "Wat Mahathat (Ayutthaya)"]
    - [Wat Phra Si Sanphet, 14.3558, 100.5585, ruins, 55, "Three royal stupas in a row.", "Wat Phra Si Sanphet"]
    - [Wat Chaiwatthanaram, 14.343, 100.5418, ruins, 60, "Khmer-style towers by the river.", "Wat Chaiwatthanaram"]
    - [Wat Yai Chai Mongkhon, 14.3455, 100.5925, worship, 50, "Rows of Buddhas round a tall stupa.", "Wat Yai Chai Mongkhon"]
    - [Wat Ratchaburana, 14.359, 100.5672, ruins, 35, "A tower over a painted crypt.", "Wat Ratchaburana, Ayutthaya"]
    - [Bang Pa-In Royal Palace, 14.2325, 100.579, palace, 90, "Summer pavilions in many styles.", "Bang Pa-In Royal Palace"]
- name: Malacca
  country: MY
  center: [2.196, 102.248]
  food: "Nyonya laksa and chicken rice balls."
  tip: "Jonker Street has its night market from Friday to Sunday."
  sights:
    - [Dutch Square, 2.1943, 102.249, square, 35, "The red Stadthuys and Christ Church.", "Stadthuys"]
    - [Jonker Street, 2.1963, 102.2467, street, 70, "Antique shops and clan houses.", "Jonker Walk"]
    - [Baba and Nyonya Heritage Museum, 2.1953, 102.2466, museum, 55, "A Peranakan family's town house.", "Baba Nyonya Heritage Museum"]
    - [A Famosa, 2.1918, 102.2504, ruins, 45, "The Portuguese gate below St Paul's Hill.", "A Famosa"]
    - [Melaka Straits Mosque, 2.179, 102.249, worship, 40, "On stilts over the sea.", "Melaka Straits Mosque"]
- name: Ninh Bình
  country: VN
  center: [20.254, 105.975]
  food: "Goat with crisp rice."
  tip: "Boats have no shade, so take a hat."
  sights:
    - [Tràng An, 20.253, 105.9185, nature, 180, "A rowed circuit through caves and karst.", "Tràng An Scenic Landscape Complex"]
    - [Hang Múa, 20.23, 105.9355, viewpoint, 85, "Five hundred steps to a stone dragon."]
    - [Tam Cốc, 20.216, 105.937, nature, 110, "A river between rice fields and cliffs.", "Tam Cốc-Bích Động"]
    - [Hoa Lư, 20.2845, 105.9075, ruins, 60, "Temples of the tenth-century capital.", "Hoa Lư"]
    - [Bái Đính Temple, 20.276, 105.865, worship, 150, "A vast modern complex.", "Bái Đính Temple"]
- name: Galle
  country: LK
  center: [6.03, 80.217]
  food: "Rice and curry, and hoppers."
  tip: "The sea is calm here from December to April."
  sights:
    - [Galle Fort Ramparts, 6.028, 80.2145, landmark, 80, "A walk round the Dutch walls.", "Galle Fort"]
    - [Galle Lighthouse, 6.0246, 80.2194, landmark, 25, "White, among palms.", "Galle Lighthouse"]
    - [Dutch Reformed Church, 6.0283, 80.217, worship, 25, "Paved with gravestones.", "Groote Kerk, Galle"]
    - [Unawatuna Beach, 6.009, 80.248, beach, 140, "A sheltered bay.", "Unawatuna"]
    - [Japanese Peace Pagoda, 6.0157, 80.238, viewpoint, 40, "The fort from across the harbour."]
- name: Pokhara
  country: NP
  center: [28.212, 83.96]
  food: "Thakali dal bhat and momos."
  tip: "The peaks are clearest at dawn, from October to March."
  sights:
    - [Phewa Lake, 28.2085, 83.956, nature, 100, "Rowing boats to an island temple.", "Phewa Lake"]
    - [Sarangkot, 28.244, 83.948, viewpoint, 110, "The Annapurna range from a ridge.", "Sarangkot"]
    - [World Peace Pagoda, 28.201, 83.945, viewpoint, 90, "A white stupa above the lake.", "Shanti Stupa, Pokhara"]
    - [International Mountain Museum, 28.1905, 83.9815, museum, 85, "Himalayan peoples and climbers.", "International Mountain Museum"]
    - [Davis Falls, 28.19, 83.959, nature, 45, "A stream vanishes underground.", "Davis Falls"]
- name: Jaisalmer
  country: IN
  center: [26.915, 70.916]
  food: "Ker sangri and dal baati."
  tip: "From April to June it is often over 40 °C."
  sights:
    - [Jaisalmer Fort, 26.9127, 70.9126, castle, 140, "A sandstone citadel that is still lived in.", "Jaisalmer Fort"]
    - [Patwon Ki Haveli, 26.9163, 70.915, palace, 55, "Five carved merchants' houses."]
    - [Gadisar Lake, 26.9085, 70.923, park, 50, "A reservoir ringed with shrines.", "Gadisar Lake"]
    - [Bada Bagh, 26.955, 70.8875, ruins, 45, "Royal cenotaphs.", "Bada Bagh"]
    - [Kuldhara, 26.871, 70.785, ruins, 50, "An abandoned desert village.", "Kuldhara"]
- name: Bukhara
  country: UZ
  center: [39.774, 64.42]
  food: "Plov and green tea by the pool."
  tip: "Fast trains sell out weeks ahead."
  sights:
    - [Po-i-Kalyan, 39.7758, 64.415, worship, 70, "The minaret that Genghis Khan spared.", "Po-i-Kalyan"]
    - [Ark of Bukhara, 39.7778, 64.411, castle, 70, "The emirs' citadel.", "Ark of Bukhara"]
    - [Lyab-i Hauz, 39.773, 64.4205, square, 45, "A pool under old mulberries.", "Lyab-i Hauz"]
    - [Samanid Mausoleum, 39.777, 64.4006, landmark, 30, "Woven brickwork of the tenth century.", "Samanid Mausoleum"]
    - [Trading Domes, 39.7745, 64.4175, market, 55, "Covered crossroads of carpets and knives."]
    - [Chor Minor, 39.7748, 64.4273, landmark, 20, "A gatehouse with four blue towers.", "Chor Minor"]
- name: Chefchaouen
  country: MA
  center: [35.169, -5.264]
  food: "Goat's cheese and bean soup."
  tip: "Ask before photographing people or their doors."
  sights:
    - [Chefchaouen Medina, 35.17, -5.262, neighbourhood, 120, "Steep lanes washed in blue."]
    - [Kasbah, 35.1685, -5.2618, castle, 45, "A garden and a tower on the main square."]
    - [Spanish Mosque, 35.1655, -5.2555, viewpoint, 60, "A short climb to the view of the town."]
    - [Ras El Ma, 35.171, -5.2567, park, 30, "The spring where washing is done."]
    - [Akchour Waterfalls, 35.239, -5.176, nature, 240, "A river walk in the Rif."]
- name: Rabat
  country: MA
  center: [34.02, -6.835]
  food: "Fish tagine, and mint tea in the kasbah."
  tip: "Small blue taxis use their meters."
  sights:
    - [Kasbah of the Udayas, 34.031, -6.836, neighbourhood, 80, "White lanes and a garden above the river mouth.", "Kasbah of the Udayas"]
    - [Hassan Tower, 34.024, -6.8227, landmark, 55, "An unfinished minaret facing the royal mausoleum.", "Hassan Tower"]
    - [Chellah, 34.0067, -6.8203, ruins, 70, "Roman and Marinid ruins with storks.", "Chellah"]
    - [Rabat Medina, 34.026, -6.835, market, 60, "Carpets on the Rue des Consuls."]
    - [Mohammed VI Museum, 34.0137, -6.833, gallery, 65, "Modern Moroccan art.", "Mohammed VI Museum of Modern and Contemporary Art"]
