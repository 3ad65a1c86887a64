name: Ho Chi Minh City
aliases: [Saigon, HCMC]
country: VN
center: [10.7769, 106.7009]
timeZone: Asia/Ho_Chi_Minh
currency: VND
airports: [SGN]
getAround: taxi
base: { name: District 1, at: [10.7745, 106.701] }
costs: { lunch: 100000, dinner: 320000, transitRide: 10000, taxiKm: 16000, room: 1600000 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: War Remnants Museum, wiki: War Remnants Museum, at: [10.7794, 106.6921], area: District 3, kind: museum, minutes: 110, hours: "07:30-17:30", fee: 40000, indoor: true, kids: false, note: "War photography and the effects of Agent Orange; too graphic for young children." }
  - { name: Independence Palace, wiki: Independence Palace, at: [10.777, 106.6953], area: District 1, kind: palace, minutes: 90, hours: "08:00-15:30", fee: 80000, indoor: true, kids: true, note: "The southern president's 1960s rooms and bunker, left as they were in 1975." }
  - { name: Central Post Office, wiki: Saigon Central Post Office, at: [10.7799, 106.7], area: District 1, kind: landmark, minutes: 25, hours: "08:00-17:00", fee: 0, indoor: true, kids: true, note: "A vaulted hall from 1891 with painted maps, still selling stamps." }
  - { name: Ben Thanh Market, wiki: Bến Thành Market, at: [10.7725, 106.698], area: District 1, kind: market, minutes: 50, hours: "07:00-18:00", fee: 0, indoor: true, kids: false, note: "Coffee, lacquer and food counters; opening prices are high, so bargain." }
  - { name: Jade Emperor Pagoda, wiki: Jade Emperor Pagoda, at: [10.792, 106.6982], area: Da Kao, kind: worship, minutes: 40, hours: "07:00-17:30", fee: 0, indoor: true, kids: false, note: "Smoky halls of Taoist gods and carved panels of the ten hells." }
  - { name: Nguyen Hue Street, wiki: Nguyễn Huệ Boulevard, at: [10.774, 106.7037], area: District 1, kind: street, minutes: 50, fee: 0, indoor: false, kids: true, best: evening, note: "A promenade from City Hall to the river; number 42 is a block full of cafés." }
  - { name: Thien Hau Temple, wiki: "Thiên Hậu Temple, Ho Chi Minh City", at: [10.7532, 106.6612], area: Cholon, kind: worship, minutes: 35, hours: "07:00-16:30", fee: 0, indoor: false, kids: false, note: "Incense coils and ceramic friezes in a Cantonese temple to the sea goddess." }
  - { name: Notre-Dame Cathedral, wiki: Notre-Dame Cathedral Basilica of Saigon, at: [10.7798, 106.699], area: District 1, kind: worship, minutes: 15, fee: 0, indoor: false, kids: false, note: "Twin spires of French brick; expect scaffolding and an outside view only." }
  - { name: Saigon Skydeck, wiki: Bitexco Financial Tower, at: [10.7717, 106.7044], area: District 1, kind: viewpoint, minutes: 50, hours: "09:30-21:00", indoor: true, kids: true, best: sunset, note: "A 49th-floor view of the river's bends." }
  - { name: Museum of Fine Arts, wiki: Ho Chi Minh City Museum of Fine Arts, at: [10.7699, 106.6993], area: District 1, kind: gallery, minutes: 65, hours: "08:00-17:00", fee: 30000, indoor: true, kids: false, note: "Lacquer and war sketches in a merchant's tiled mansion." }
  - { name: Binh Tay Market, wiki: Bình Tây Market, at: [10.7497, 106.651], area: Cholon, kind: market, minutes: 55, hours: "07:00-18:00", fee: 0, indoor: true, kids: false, best: morning, note: "Chinatown's wholesale market around a courtyard and clock tower." }
  - { name: Saigon Opera House, wiki: "Municipal Theatre, Ho Chi Minh City", at: [10.7766, 106.7032], area: District 1, kind: theatre, minutes: 20, indoor: false, kids: false, note: "A French theatre of 1900; the inside is open only for performances." }
  - { name: History Museum, wiki: Ho Chi Minh City Museum of History, at: [10.788, 106.7048], area: Da Kao, kind: museum, minutes: 70, hours: "08:00-17:00", closed: [mon], fee: 30000, indoor: true, kids: false, note: "Cham and Oc Eo sculpture beside the botanical garden; it may shut at lunch." }
  - { name: Tan Dinh Church, wiki: Tân Định Church, at: [10.7885, 106.6907], area: District 3, kind: worship, minutes: 15, fee: 0, indoor: false, kids: false, note: "A bright pink church, often seen only from the gate, near a fabric market." }
  - { name: Book Street, at: [10.7808, 106.7003], area: District 1, kind: street, minutes: 30, hours: "08:00-21:00", fee: 0, indoor: false, kids: true, note: "A shaded, car-free lane of bookstalls and cafés." }
  - { name: Bui Vien Street, at: [10.7673, 106.6935], area: Pham Ngu Lao, kind: street, minutes: 45, hours: "19:00-23:59", fee: 0, indoor: false, kids: false, best: evening, note: "The very loud backpacker bar strip; keep phones out of sight." }
  - { name: Bach Dang Wharf, at: [10.7752, 106.707], area: District 1, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "A river park where the public waterbus leaves for Thao Dien." }
foodAreas:
  - { name: the Ben Thanh area, at: [10.773, 106.697], note: "Broken rice, banh mi and southern pho." }
  - { name: Vinh Khanh Street, at: [10.761, 106.703], only: dinner, note: "Snails and shellfish at pavement tables." }
  - { name: Cholon, at: [10.753, 106.663], note: "Duck noodles, dumplings and sweet soups." }
  - { name: Tan Dinh, at: [10.79, 106.6905], note: "Crisp banh xeo and crab noodle soup." }
  - { name: Le Thanh Ton, at: [10.7805, 106.705], note: "Alleys of Japanese counters and modern Vietnamese kitchens." }
  - { name: Turtle Lake, at: [10.7826, 106.6959], note: "Rice-paper snacks and villa restaurants." }
dayTrips:
  - { name: Cu Chi Tunnels, wiki: Củ Chi tunnels, at: [11.143, 106.462], mode: bus, travelMinutes: 105, minutes: 180, fare: 400000, fee: 135000, closed: [], note: "Crawl through a widened stretch of the wartime tunnels." }
  - { name: Mekong Delta, wiki: Mỹ Tho, at: [10.35, 106.36], mode: bus, travelMinutes: 110, minutes: 300, fare: 400000, fee: 300000, closed: [], note: "Sampans through palm canals and coconut workshops near My Tho." }
  - { name: Tay Ninh, wiki: Tây Ninh Holy See, at: [11.304, 106.1335], mode: car, travelMinutes: 150, minutes: 210, fare: 1200000, fee: 0, closed: [], note: "Watch the noon service from the balcony of the Cao Dai great temple." }
tips:
  - "Hold phones away from the kerb, as riders snatch them."
  - "Use Grab, Xanh SM or a Vinasun taxi, and avoid cyclo rides without a fixed total."
  - "Metro line 1 runs from Ben Thanh to Thao Dien and takes contactless cards."
  - "From May to November expect a heavy downpour on most afternoons."
  - "Check whether your flight uses Tan Son Nhat or the new Long Thanh airport, 40 km east."
  - "Wet towels and peanuts set on the table are charged if you use them."
