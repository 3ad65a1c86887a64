name: Kyoto
aliases: [Kyōto]
country: JP
center: [35.0116, 135.7681]
timeZone: Asia/Tokyo
currency: JPY
airports: [KIX, ITM]
getAround: transit
base: { name: Shijo Kawaramachi, at: [35.0038, 135.7693] }
costs: { lunch: 1500, dinner: 3800, transitRide: 240, taxiKm: 450, room: 22000 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Fushimi Inari Shrine, wiki: Fushimi Inari-taisha, at: [34.9671, 135.7727], area: Fushimi, kind: worship, minutes: 120, fee: 0, indoor: false, kids: true, best: morning, note: "Red gates climb Mount Inari; turn back at the Yotsutsuji view for a shorter walk." }
  - { name: Kiyomizu-dera, wiki: Kiyomizu-dera, at: [34.9949, 135.785], area: Higashiyama, kind: worship, minutes: 75, hours: "06:00-18:00", fee: 500, indoor: false, kids: false, best: morning, note: "A wooden stage on tall pillars above the hillside, with the Otowa spring below." }
  - { name: Kinkaku-ji, wiki: Kinkaku-ji, at: [35.0394, 135.7292], area: Kinugasa, kind: worship, minutes: 50, hours: "09:00-17:00", fee: 500, indoor: false, kids: true, note: "The gold-leaf pavilion is seen from a one-way path around its pond." }
  - { name: Arashiyama Bamboo Grove, wiki: "Bamboo Forest (Kyoto, Japan)", at: [35.017, 135.6719], area: Arashiyama, kind: nature, minutes: 30, fee: 0, indoor: false, kids: true, best: morning, note: "A 400 m lane through tall bamboo, quiet only before about eight." }
  - { name: Gion, wiki: Gion, at: [35.003, 135.775], area: Gion, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, best: evening, note: "Walk Hanamikoji and the Shirakawa canal as the teahouses light their lanterns." }
  - { name: Nijo Castle, wiki: Nijō Castle, at: [35.0142, 135.7482], area: Central Kyoto, kind: castle, minutes: 100, hours: "08:45-16:00", fee: 1300, indoor: false, kids: true, note: "The shogun's painted halls and chirping floors; the palace shuts on some Tuesdays." }
  - { name: Ginkaku-ji, wiki: Ginkaku-ji, at: [35.027, 135.7982], area: Northern Higashiyama, kind: worship, minutes: 50, hours: "09:00-16:30", indoor: false, kids: false, note: "Raked sand, moss and a hill path that looks down on the Silver Pavilion." }
  - { name: Nishiki Market, wiki: Nishiki Market, at: [35.005, 135.7649], area: Central Kyoto, kind: market, minutes: 60, hours: "10:00-17:00", fee: 0, indoor: true, kids: true, note: "Five covered blocks of pickles, tofu and knives; eat at the stall, not while walking." }
  - { name: Sannenzaka and Ninenzaka, wiki: Sannenzaka, at: [34.9963, 135.7808], area: Higashiyama, kind: street, minutes: 45, fee: 0, indoor: false, kids: true, best: morning, note: "Stepped lanes of wooden shops, with the Yasaka Pagoda just downhill." }
  - { name: Tenryu-ji, wiki: Tenryū-ji, at: [35.0159, 135.6738], area: Arashiyama, kind: worship, minutes: 50, hours: "08:30-17:00", fee: 500, indoor: false, kids: false, note: "See the 14th-century pond garden, then leave by the north gate for the bamboo." }
  - { name: Sanjusangen-do, wiki: Sanjūsangen-dō, at: [34.9878, 135.7717], area: Shichijo, kind: worship, minutes: 45, hours: "09:00-16:00", fee: 600, indoor: true, kids: false, note: "A 120 m hall with 1,001 gilded statues of Kannon; no photos inside." }
  - { name: Ryoan-ji, wiki: Ryōan-ji, at: [35.0344, 135.7183], area: Kinugasa, kind: worship, minutes: 45, hours: "08:30-16:30", fee: 600, indoor: false, kids: false, note: "Sit on the veranda and try to count all fifteen rocks in the gravel garden." }
  - { name: Philosopher's Path, wiki: Philosopher's Walk, at: [35.0252, 135.7963], area: Northern Higashiyama, kind: street, minutes: 45, fee: 0, indoor: false, kids: false, note: "Two kilometres of cherry-lined canal between Ginkaku-ji and Eikan-do." }
  - { name: Nanzen-ji, wiki: Nanzen-ji, at: [35.0114, 135.7936], area: Northern Higashiyama, kind: worship, minutes: 60, hours: "08:40-16:30", fee: 600, indoor: false, kids: false, note: "The grounds and brick aqueduct are free; the ticket is for the abbot's garden." }
  - { name: Yasaka Shrine, wiki: Yasaka Shrine, at: [35.0036, 135.7786], area: Gion, kind: worship, minutes: 30, fee: 0, indoor: false, kids: true, note: "Home of the Gion festival; its lantern-hung stage stays lit after dark." }
  - { name: Kyoto Imperial Palace, wiki: Kyoto Imperial Palace, at: [35.0254, 135.7621], area: Imperial Palace, kind: palace, minutes: 75, hours: "09:00-16:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "A marked route passes the throne hall and gardens; the buildings are seen from outside." }
  - { name: To-ji, wiki: Tō-ji, at: [34.9806, 135.7478], area: Kyoto Station, kind: worship, minutes: 50, hours: "08:00-17:00", indoor: false, kids: false, note: "Japan's tallest wooden pagoda; a flea market fills the grounds on the 21st." }
  - { name: Kodai-ji, wiki: Kōdai-ji, at: [35.0008, 135.7811], area: Higashiyama, kind: worship, minutes: 50, hours: "09:00-17:00", indoor: false, kids: false, note: "Lacquered memorial hall, tea houses and a small bamboo grove." }
  - { name: Tofuku-ji, wiki: Tōfuku-ji, at: [34.9766, 135.7738], area: Fushimi, kind: worship, minutes: 60, hours: "09:00-16:00", fee: 1000, indoor: false, kids: false, note: "A covered bridge over a maple valley and a chequerboard moss garden of 1939." }
  - { name: Iwatayama Monkey Park, wiki: Iwatayama Monkey Park, at: [35.0089, 135.6748], area: Arashiyama, kind: nature, minutes: 75, hours: "09:00-16:00", fee: 800, indoor: false, kids: true, note: "A 20-minute climb to free-roaming macaques and a view across the city." }
  - { name: Pontocho, wiki: Ponto-chō, at: [35.006, 135.771], area: Central Kyoto, kind: street, minutes: 30, fee: 0, indoor: false, kids: false, best: evening, note: "A narrow lantern-lit alley whose restaurants back on to the Kamo River." }
  - { name: Heian Shrine, wiki: Heian Shrine, at: [35.0163, 135.7824], area: Okazaki, kind: worship, minutes: 50, hours: "08:30-16:30", fee: 600, indoor: false, kids: false, note: "The vermilion court is free; the ticket is for the stroll garden and covered bridge." }
  - { name: Eikan-do, wiki: Eikan-dō Zenrin-ji, at: [35.0145, 135.7953], area: Northern Higashiyama, kind: worship, minutes: 50, hours: "09:00-16:00", indoor: false, kids: false, note: "Wooden corridors lead up through maples to a Buddha looking over his shoulder." }
  - { name: Kennin-ji, wiki: Kennin-ji, at: [35.0003, 135.7737], area: Gion, kind: worship, minutes: 45, hours: "10:00-16:30", fee: 800, indoor: true, kids: false, note: "The city's oldest Zen temple, with twin dragons painted across a ceiling." }
  - { name: Togetsukyo Bridge, at: [35.0128, 135.6777], area: Arashiyama, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: true, note: "Cross for the view upstream to the wooded gorge; rowing boats are for hire nearby." }
  - { name: Kyoto Railway Museum, wiki: Kyoto Railway Museum, at: [34.9871, 135.7425], area: Kyoto Station, kind: museum, minutes: 120, hours: "10:00-17:00", closed: [wed], fee: 1500, indoor: true, kids: true, note: "Early bullet trains and a roundhouse full of steam engines." }
  - { name: Kyoto National Museum, wiki: Kyoto National Museum, at: [34.99, 135.7731], area: Shichijo, kind: museum, minutes: 90, hours: "09:30-17:00", closed: [mon], fee: 700, indoor: true, kids: false, note: "Temple sculpture, scrolls and ceramics; galleries shut between exhibitions." }
  - { name: Ninna-ji, wiki: Ninna-ji, at: [35.031, 135.7138], area: Kinugasa, kind: worship, minutes: 60, hours: "09:00-16:30", fee: 800, indoor: false, kids: false, note: "Palace-style rooms face a pond and pagoda; its dwarf cherries flower late." }
  - { name: Chion-in, wiki: Chion-in, at: [35.0056, 135.7828], area: Gion, kind: worship, minutes: 40, hours: "09:00-16:00", fee: 0, indoor: false, kids: false, note: "Climb through the huge gate of 1621 to the main hall and its 70-tonne bell." }
  - { name: Okochi Sanso, wiki: Ōkōchi Sansō, at: [35.0167, 135.6699], area: Arashiyama, kind: garden, minutes: 50, hours: "09:00-17:00", fee: 1000, indoor: false, kids: false, note: "A film actor's hillside garden at the top of the bamboo lane." }
  - { name: Daitoku-ji, wiki: Daitoku-ji, at: [35.0439, 135.7461], area: Kita, kind: worship, minutes: 80, hours: "09:00-16:30", indoor: false, kids: false, note: "A walled Zen complex; Ryogen-in and Zuiho-in sell tickets to their rock gardens." }
  - { name: Shimogamo Shrine, wiki: Shimogamo Shrine, at: [35.039, 135.773], area: Imperial Palace, kind: worship, minutes: 45, hours: "06:30-17:00", fee: 0, indoor: false, kids: false, note: "Approach on foot from the river fork through the old Tadasu forest." }
  - { name: Kyoto Station Building, wiki: Kyōto Station, at: [34.9858, 135.7588], area: Kyoto Station, kind: viewpoint, minutes: 40, hours: "10:00-22:00", fee: 0, indoor: true, kids: true, best: sunset, note: "Ride the escalators up the steel atrium to the skyway and roof garden." }
  - { name: Nishi Hongan-ji, wiki: Nishi Hongan-ji, at: [34.9914, 135.7517], area: Kyoto Station, kind: worship, minutes: 35, hours: "05:30-17:00", fee: 0, indoor: true, kids: false, note: "Two vast tatami halls; find the carved Karamon gate on the south side." }
  - { name: Kyoto International Manga Museum, wiki: Kyoto International Manga Museum, at: [35.0119, 135.7594], area: Central Kyoto, kind: museum, minutes: 75, hours: "10:00-17:00", closed: [wed], fee: 1200, indoor: true, kids: true, note: "A former school lined with comics to read, with a section in translation." }
  - { name: Kitano Tenmangu, wiki: Kitano Tenmangū, at: [35.0311, 135.7351], area: Kinugasa, kind: worship, minutes: 40, hours: "07:00-17:00", fee: 0, indoor: false, kids: false, note: "Students pray here before exams; plum blossom in February, a market on the 25th." }
  - { name: Daigo-ji, wiki: Daigo-ji, at: [34.9514, 135.8196], area: Daigo, kind: worship, minutes: 100, hours: "09:00-16:30", indoor: false, kids: false, note: "A pagoda of 951, the Sanbo-in garden and a red hall on a pond." }
  - { name: Shoren-in, wiki: Shōren-in, at: [35.0073, 135.7832], area: Gion, kind: worship, minutes: 40, hours: "09:00-17:00", indoor: false, kids: false, note: "Open tatami rooms to sit in, facing a pond garden behind giant camphor trees." }
  - { name: Otagi Nenbutsu-ji, wiki: Otagi Nenbutsu-ji, at: [35.0314, 135.6611], area: Arashiyama, kind: worship, minutes: 40, hours: "09:00-16:00", closed: [wed], indoor: false, kids: true, note: "1,200 stone disciples, each with its own face; walk back down through Saga-Toriimoto." }
  - { name: Gekkeikan Okura Sake Museum, at: [34.9291, 135.7616], area: Fushimi, kind: museum, minutes: 50, hours: "09:30-16:30", fee: 600, indoor: true, kids: false, note: "Brewing tools and a tasting in a warehouse beside the willow-lined canal." }
  - { name: Katsura Imperial Villa, wiki: Katsura Imperial Villa, at: [34.9839, 135.7094], area: Katsura, kind: garden, minutes: 75, hours: "09:00-17:00", closed: [mon], fee: 1000, indoor: false, kids: false, note: "A 17th-century garden and tea pavilions, by booked tour only; minimum age 12." }
  - { name: Kamigamo Shrine, wiki: Kamigamo Shrine, at: [35.0603, 135.7528], area: Kita, kind: worship, minutes: 45, hours: "08:00-16:45", fee: 0, indoor: false, kids: false, note: "Two sand cones and shallow streams front one of the city's oldest shrines." }
  - { name: Kyoto Botanical Gardens, wiki: Kyoto Botanical Garden, at: [35.0484, 135.7629], area: Kita, kind: garden, minutes: 75, hours: "09:00-17:00", fee: 500, indoor: false, kids: true, note: "Lawns, bonsai and a large glasshouse beside the Kamo River." }
  - { name: Kyocera Museum of Art, wiki: Kyoto Municipal Museum of Art, at: [35.0128, 135.7836], area: Okazaki, kind: gallery, minutes: 75, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Kyoto-school painting, rehung each season in a 1933 building." }
  - { name: Kyoto Aquarium, wiki: Kyoto Aquarium, at: [34.9876, 135.7475], area: Kyoto Station, kind: aquarium, minutes: 90, hours: "10:00-17:00", indoor: true, kids: true, note: "Giant salamanders from local rivers, plus penguins and jellyfish." }
foodAreas:
  - { name: Pontocho, at: [35.006, 135.771], only: dinner, note: "Counter restaurants, with platforms over the river from May to September." }
  - { name: Nishiki Market, at: [35.005, 135.7649], only: lunch, note: "Rolled omelette, skewers and soy-milk doughnuts." }
  - { name: Gion, at: [35.0037, 135.7755], note: "Kaiseki, mackerel sushi and herring soba; set lunches cost far less than dinner." }
  - { name: Ninenzaka, at: [34.9982, 135.7808], only: lunch, note: "Noodle shops and tea rooms in wooden houses." }
  - { name: Arashiyama, at: [35.015, 135.6775], note: "Simmered tofu and soba along the main street; most kitchens shut early." }
  - { name: Kyoto Station, at: [34.9858, 135.7588], note: "Ramen shops on the tenth floor and set meals in the underground mall." }
  - { name: Okazaki, at: [35.0125, 135.786], note: "Udon, museum cafés and tofu houses on the way to Nanzen-ji." }
  - { name: the Fushimi Inari approach, at: [34.9677, 135.7705], only: lunch, note: "Inari sushi, kitsune udon and grilled eel." }
  - { name: Kitano Hakubaicho, at: [35.0274, 135.7312], note: "Neighbourhood udon and tofu restaurants south of the Golden Pavilion." }
  - { name: Demachiyanagi, at: [35.0302, 135.77], note: "Student diners and bean-filled rice cakes near the river fork." }
dayTrips:
  - { name: Nara, wiki: Nara Park, at: [34.685, 135.843], mode: rail, travelMinutes: 50, minutes: 330, fare: 1520, fee: 800, closed: [], note: "Todai-ji's bronze Buddha, Kasuga's lanterns and a park full of deer." }
  - { name: Uji, wiki: Uji, at: [34.8893, 135.8077], mode: rail, travelMinutes: 30, minutes: 240, fare: 480, fee: 700, closed: [], note: "Byodo-in's Phoenix Hall and the tea shops along the river." }
  - { name: Kurama and Kibune, wiki: Kurama-dera, at: [35.1179, 135.7707], mode: rail, travelMinutes: 50, minutes: 270, fare: 1400, fee: 500, closed: [], note: "Hike over a cedar ridge from a mountain temple to a riverside shrine." }
  - { name: Himeji Castle, wiki: Himeji Castle, at: [34.8394, 134.6939], mode: rail, travelMinutes: 100, minutes: 240, fare: 4620, fee: 2500, closed: [], note: "Climb the six floors of Japan's largest surviving castle keep." }
  - { name: Ohara, wiki: Sanzen-in, at: [35.1197, 135.8344], mode: bus, travelMinutes: 60, minutes: 210, fare: 1260, fee: 700, closed: [], note: "Moss gardens at Sanzen-in, in a farming valley north of the city." }
dayTripSights:
  - { name: Byodo-in, wiki: "Byōdō-in", at: [34.8893, 135.8077], area: Uji, kind: worship, minutes: 90, hours: "09:00-17:00", fee: 700, best: morning, indoor: false, kids: false, note: "The Phoenix Hall of 1053, which is on the ten-yen coin." }
  - { name: Byodo-in Omotesando, at: [34.8915, 135.8068], area: Uji, kind: street, minutes: 50, fee: 0, indoor: false, kids: true, note: "A lane of old tea merchants, with matcha in everything." }
  - { name: Ujigami Shrine, wiki: "Ujigami Shrine", at: [34.8921, 135.8114], area: Uji, kind: worship, minutes: 35, hours: "09:00-16:00", fee: 0, indoor: false, kids: false, note: "Japan's oldest shrine building, in woods across the river." }
tips:
  - "An ICOCA or Suica card pays for buses, the subway and nearly every local train."
  - "Buses to Kiyomizu-dera and Kinkaku-ji fill up, so go as far as you can by train and walk or take a taxi from there."
  - "Fushimi Inari never closes and is quietest before eight or after dusk."
  - "Most temples stop selling tickets half an hour before closing, often by 16:30."
  - "Wear shoes that slip off and bring socks, as temple halls are entered without shoes."
  - "Gion's private alleys are closed to visitors, and geiko and maiko must not be stopped or followed for photos."
  - "Book rooms months ahead for the cherry blossom around early April and the maples in late November."
  - "Carry coins and 1,000-yen notes, since many temples take only cash."
  - "Send large cases ahead or leave them at Kyoto Station, because city buses have no room for them."
  - "The Haruka express links Kansai Airport with Kyoto Station in about 80 minutes."
  - "Nobody tips, and good small restaurants expect a booking and a punctual arrival."
