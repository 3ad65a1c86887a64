name: Kuala Lumpur
aliases: [KL]
country: MY
center: [3.1478, 101.6953]
timeZone: Asia/Kuala_Lumpur
currency: MYR
airports: [KUL, SZB]
getAround: transit
base: { name: Bukit Bintang, at: [3.1466, 101.7108] }
costs: { lunch: 22, dinner: 60, transitRide: 3, taxiKm: 2, room: 320 }
meals: { lunch: "12:30", dinner: "19:30" }
sights:
  - { name: Petronas Towers, wiki: Petronas Towers, at: [3.1578, 101.7117], area: KLCC, kind: viewpoint, minutes: 75, hours: "10:00-18:00", closed: [mon], indoor: true, kids: true, note: "A timed visit to the skybridge and the 86th floor; book several days ahead." }
  - { name: Batu Caves, wiki: Batu Caves, at: [3.2374, 101.6839], area: Batu Caves, kind: worship, minutes: 110, hours: "07:00-20:00", fee: 0, indoor: false, kids: true, best: morning, note: "272 painted steps climb to Hindu shrines in a cavern; cover knees and hide food." }
  - { name: Islamic Arts Museum Malaysia, wiki: Islamic Arts Museum Malaysia, at: [3.1417, 101.6898], area: Lake Gardens, kind: museum, minutes: 110, hours: "09:30-18:00", fee: 20, indoor: true, kids: false, note: "Qurans, textiles and scale models of great mosques under tiled domes." }
  - { name: Merdeka Square, wiki: Independence Square (Kuala Lumpur), at: [3.1478, 101.6934], area: Merdeka Square, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "The colonial cricket green where the Malayan flag was raised in 1957." }
  - { name: KL Tower, wiki: Kuala Lumpur Tower, at: [3.1528, 101.7038], area: Bukit Nanas, kind: viewpoint, minutes: 70, hours: "09:00-22:00", indoor: false, kids: true, best: sunset, note: "The open deck gives a skyline view that includes the Petronas Towers." }
  - { name: Thean Hou Temple, wiki: Thean Hou Temple, at: [3.1218, 101.6877], area: Brickfields, kind: worship, minutes: 50, hours: "08:00-20:00", fee: 0, indoor: false, kids: true, note: "Tiered roofs and rows of lanterns on a hill; take a taxi up." }
  - { name: Petaling Street, wiki: Petaling Street, at: [3.1443, 101.6977], area: Chinatown, kind: market, minutes: 45, hours: "10:00-21:00", fee: 0, indoor: false, kids: false, note: "A roofed street market; the best food is in the alleys behind the stalls." }
  - { name: Sultan Abdul Samad Building, wiki: Sultan Abdul Samad Building, at: [3.1487, 101.6945], area: Merdeka Square, kind: landmark, minutes: 30, indoor: false, kids: false, note: "Copper domes and a clock tower from 1897, floodlit at night." }
  - { name: KLCC Park, wiki: KLCC Park, at: [3.1555, 101.7145], area: KLCC, kind: park, minutes: 50, hours: "07:00-22:00", fee: 0, indoor: false, kids: true, best: evening, note: "The best ground view of the towers, with fountain shows from eight." }
  - { name: Central Market, wiki: "Central Market, Kuala Lumpur", at: [3.1455, 101.6955], area: Chinatown, kind: market, minutes: 50, hours: "10:00-20:00", fee: 0, indoor: true, kids: true, note: "Batik, pewter and Borneo crafts in an art deco hall." }
  - { name: KL Bird Park, wiki: Kuala Lumpur Bird Park, at: [3.143, 101.6885], area: Lake Gardens, kind: zoo, minutes: 110, hours: "09:00-17:30", indoor: false, kids: true, note: "Hornbills, storks and peacocks in a netted valley." }
  - { name: National Mosque, wiki: National Mosque of Malaysia, at: [3.142, 101.6917], area: Lake Gardens, kind: worship, minutes: 40, hours: "09:00-16:00", closed: [fri], fee: 0, indoor: false, kids: false, note: "A folded-umbrella roof from 1965; robes are lent, and visits pause for prayers." }
  - { name: Jalan Alor, at: [3.1457, 101.7087], area: Bukit Bintang, kind: street, minutes: 60, hours: "17:00-23:59", fee: 0, indoor: false, kids: true, best: evening, note: "A street of plastic tables, grilled wings and durian stalls." }
  - { name: Jamek Mosque, wiki: Jamek Mosque, at: [3.1489, 101.6957], area: Merdeka Square, kind: worship, minutes: 30, hours: "10:00-16:00", closed: [fri], fee: 0, indoor: false, kids: false, note: "Brick and marble arches where two rivers meet; closed to visitors at midday." }
  - { name: Perdana Botanical Gardens, wiki: Perdana Botanical Gardens, at: [3.143, 101.6847], area: Lake Gardens, kind: garden, minutes: 80, hours: "07:00-20:00", fee: 0, indoor: false, kids: true, best: morning, note: "A lake, a bamboo playhouse and orchid and hibiscus gardens." }
  - { name: National Museum, wiki: National Museum (Malaysia), at: [3.1378, 101.6872], area: Lake Gardens, kind: museum, minutes: 90, hours: "09:00-17:00", fee: 5, indoor: true, kids: true, note: "Four galleries run from prehistory through the Malay kingdoms to independence." }
  - { name: Sri Mahamariamman Temple, wiki: "Sri Mahamariamman Temple, Kuala Lumpur", at: [3.1433, 101.6965], area: Chinatown, kind: worship, minutes: 20, fee: 0, indoor: false, kids: false, note: "The city's oldest Hindu temple, with a five-tier gate; quiet or shut after lunch." }
  - { name: Kampung Baru, wiki: "Kampung Baru, Kuala Lumpur", at: [3.1635, 101.705], area: Kampung Baru, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "Malay stilt houses and nasi lemak stalls beneath the office towers." }
  - { name: Kwai Chai Hong, at: [3.1415, 101.6976], area: Chinatown, kind: street, minutes: 25, hours: "09:00-22:00", fee: 0, indoor: false, kids: true, note: "A restored back lane with murals of Chinatown life in the 1960s." }
  - { name: Aquaria KLCC, wiki: Aquaria KLCC, at: [3.1535, 101.713], area: KLCC, kind: aquarium, minutes: 90, hours: "10:00-20:00", indoor: true, kids: true, note: "A 90 m tunnel under sand tiger sharks and rays." }
  - { name: KL Forest Eco Park, wiki: Bukit Nanas, at: [3.1528, 101.7028], area: Bukit Nanas, kind: nature, minutes: 55, hours: "08:00-17:00", closed: [fri], fee: 40, indoor: false, kids: true, note: "A remnant of rainforest at the foot of the tower; paths close in rain." }
  - { name: Bukit Bintang, wiki: Bukit Bintang, at: [3.1468, 101.7113], area: Bukit Bintang, kind: neighbourhood, minutes: 75, hours: "10:00-22:00", fee: 0, indoor: false, kids: false, note: "Malls and buskers, with a cooled walkway from Pavilion to KLCC." }
  - { name: Little India, wiki: Brickfields, at: [3.1295, 101.6845], area: Brickfields, kind: neighbourhood, minutes: 50, fee: 0, indoor: false, kids: false, note: "Sari shops, garland makers and sweet stalls behind KL Sentral." }
  - { name: Chow Kit Market, wiki: Chow Kit, at: [3.1642, 101.6992], area: Kampung Baru, kind: market, minutes: 50, hours: "07:00-16:00", fee: 0, indoor: false, kids: false, best: morning, note: "A large wet market for tropical fruit, spices and Malay cakes." }
  - { name: Saloma Link, wiki: Saloma Link, at: [3.1613, 101.708], area: Kampung Baru, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: true, best: evening, note: "A lit footbridge shaped like a betel-leaf arrangement, with the towers behind." }
  - { name: Federal Territory Mosque, wiki: Federal Territory Mosque, at: [3.1721, 101.671], area: Segambut, kind: worship, minutes: 60, hours: "10:00-16:00", closed: [fri], fee: 0, indoor: false, kids: false, note: "An Ottoman-style mosque with blue domes, where volunteers give free tours." }
  - { name: Sin Sze Si Ya Temple, wiki: Sin Sze Si Ya Temple, at: [3.1457, 101.6968], area: Chinatown, kind: worship, minutes: 20, hours: "07:00-16:30", fee: 0, indoor: true, kids: false, note: "A temple of 1864 set at an angle to the street, hung with incense coils." }
  - { name: Royal Selangor Visitor Centre, at: [3.1963, 101.7246], area: Setapak, kind: museum, minutes: 75, hours: "09:00-17:00", fee: 0, indoor: true, kids: true, note: "Watch pewter being cast and hammered, or book a class and make a bowl." }
  - { name: National Monument, wiki: National Monument (Malaysia), at: [3.1496, 101.6838], area: Lake Gardens, kind: landmark, minutes: 25, hours: "07:00-18:00", fee: 0, indoor: false, kids: false, note: "A 15 m bronze of soldiers, beside the ASEAN sculpture garden." }
  - { name: Petrosains, wiki: Petrosains, at: [3.1572, 101.7125], area: KLCC, kind: museum, minutes: 130, hours: "09:30-17:30", closed: [mon], indoor: true, kids: true, note: "Hands-on science with a mock oil rig and helicopter ride." }
  - { name: National Art Gallery, wiki: National Art Gallery (Malaysia), at: [3.1733, 101.705], area: Titiwangsa, kind: gallery, minutes: 70, hours: "09:00-16:00", fee: 0, indoor: true, kids: false, note: "Malaysian painting and installations around a spiral ramp." }
  - { name: Ilham Gallery, wiki: Ilham Tower, at: [3.1587, 101.7187], area: KLCC, kind: gallery, minutes: 50, hours: "11:00-17:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Changing shows of modern Southeast Asian art in a Foster tower." }
  - { name: Bank Negara Museum and Art Gallery, wiki: Bank Negara Malaysia Museum and Art Gallery, at: [3.1571, 101.6907], area: Lake Gardens, kind: museum, minutes: 70, hours: "10:00-17:00", closed: [mon], fee: 0, indoor: true, kids: true, note: "Tin animal money, old coins and a tunnel lined with banknotes." }
  - { name: Old Railway Station, wiki: Kuala Lumpur railway station, at: [3.1394, 101.6933], area: Lake Gardens, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "White domed pavilions from 1910, facing the equally ornate railway offices." }
  - { name: Titiwangsa Lake Park, at: [3.178, 101.707], area: Titiwangsa, kind: park, minutes: 60, fee: 0, indoor: false, kids: true, best: sunset, note: "A lake circuit with the whole skyline reflected in the water." }
  - { name: Chan She Shu Yuen, at: [3.14, 101.6985], area: Chinatown, kind: worship, minutes: 25, hours: "09:00-17:00", indoor: false, kids: false, note: "A Cantonese clan hall with ceramic figures crowded along its roof." }
  - { name: Butterfly Park, wiki: Kuala Lumpur Butterfly Park, at: [3.1455, 101.689], area: Lake Gardens, kind: zoo, minutes: 45, hours: "09:00-16:30", indoor: false, kids: true, note: "Netted paths among ferns, koi ponds and Rajah Brooke's birdwings." }
  - { name: Craft Complex, at: [3.1495, 101.7187], area: Bukit Bintang, kind: market, minutes: 55, hours: "09:00-18:00", fee: 0, indoor: true, kids: true, note: "Weaving and carving from each state, and huts where you can paint batik." }
  - { name: Zoo Negara, wiki: National Zoo of Malaysia, at: [3.2094, 101.758], area: Ampang, kind: zoo, minutes: 180, hours: "09:00-17:00", indoor: false, kids: true, note: "Malayan tigers, tapirs and sun bears around a lake." }
  - { name: Sunway Lagoon, wiki: Sunway Lagoon, at: [3.07, 101.607], area: Sunway, kind: amusement, minutes: 360, hours: "10:00-18:00", closed: [tue], indoor: false, kids: true, note: "Water slides and a surf beach in a former tin mine." }
  - { name: Istana Negara, wiki: "Istana Negara, Jalan Tuanku Abdul Halim", at: [3.163, 101.673], area: Segambut, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "The king's palace is seen from the gate, where mounted guards stand." }
foodAreas:
  - { name: Jalan Alor, at: [3.1457, 101.7087], only: dinner, note: "Satay, grilled wings and seafood at outdoor tables." }
  - { name: Chinatown, at: [3.1435, 101.6975], note: "Claypot rice, beef noodles and coffee shops." }
  - { name: Kampung Baru, at: [3.1635, 101.705], note: "Nasi lemak and grilled fish in Malay canteens." }
  - { name: Brickfields, at: [3.1305, 101.686], note: "Banana-leaf rice and thosai." }
  - { name: Bukit Bintang, at: [3.1468, 101.712], note: "Long-running hawker names gathered in the basement of Lot 10." }
  - { name: KLCC, at: [3.1575, 101.712], note: "Food courts and park terraces under the towers." }
  - { name: Bangsar, at: [3.1315, 101.671], note: "Cafés, bars and Indian Muslim restaurants around Jalan Telawi." }
  - { name: Masjid India, at: [3.1522, 101.6965], note: "Biryani, nasi kandar and roti canai." }
  - { name: Batu Caves, at: [3.2368, 101.683], only: lunch, note: "Vegetarian thalis at the foot of the steps." }
dayTrips:
  - { name: Malacca, wiki: Malacca City, at: [2.1944, 102.249], mode: bus, travelMinutes: 140, minutes: 300, fare: 35, fee: 0, closed: [], note: "Dutch Square, Portuguese ruins and Peranakan houses near Jonker Street." }
  - { name: Putrajaya, wiki: Putrajaya, at: [2.936, 101.69], mode: rail, travelMinutes: 45, minutes: 210, fare: 28, fee: 0, closed: [fri], note: "The pink Putra Mosque and a lake cruise beneath showpiece bridges." }
  - { name: Genting Highlands, wiki: Genting Highlands, at: [3.423, 101.793], mode: bus, travelMinutes: 75, minutes: 300, fare: 45, closed: [], note: "A cable car over rainforest to cool air and the Chin Swee temple." }
  - { name: Kuala Selangor, wiki: Kuala Selangor, at: [3.34, 101.245], mode: car, travelMinutes: 80, minutes: 300, fare: 150, closed: [], note: "Silvered leaf monkeys on Melawati Hill, then fireflies by boat after dark." }
tips:
  - "Submit the free Malaysia Digital Arrival Card in the three days before you arrive."
  - "The KLIA Ekspres reaches KL Sentral in about half an hour, while the road takes an hour or more."
  - "A Touch 'n Go card works on the LRT, MRT, monorail and buses."
  - "Book cars through Grab, since street taxis often refuse to use the meter."
  - "Storms usually break in late afternoon, so see outdoor sights in the morning."
  - "Mosques close to visitors during prayers and for much of Friday."
  - "Carry bags on the side away from the road, as thieves on motorbikes snatch them."
  - "Batu Caves draws huge crowds at Thaipusam in late January or early February."
  - "Drinks come sweet unless you ask for kurang manis, which means less sugar."
  - "Hotels collect a tourism tax of 10 ringgit per room per night from foreign guests."
