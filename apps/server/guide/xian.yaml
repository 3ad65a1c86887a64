name: Xi'an
aliases: [Xian]
country: CN
center: [34.261, 108.9423]
timeZone: Asia/Shanghai
currency: CNY
airports: [XIY]
getAround: transit
base: { name: Bell Tower, at: [34.261, 108.9423] }
costs: { lunch: 35, dinner: 85, transitRide: 4, taxiKm: 2.2, room: 400 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: City Wall, wiki: Fortifications of Xi'an, at: [34.253, 108.9423], area: South Gate, kind: castle, minutes: 130, hours: "08:00-20:00", fee: 54, indoor: false, kids: true, best: sunset, note: "Go up at the South Gate and hire a bicycle for the 14 km circuit." }
  - { name: Giant Wild Goose Pagoda, wiki: Giant Wild Goose Pagoda, at: [34.2198, 108.9594], area: Yanta, kind: worship, minutes: 80, hours: "08:30-17:00", indoor: false, kids: false, note: "A Tang brick tower built for the scriptures that Xuanzang brought from India." }
  - { name: Muslim Quarter, at: [34.2645, 108.9385], area: Muslim Quarter, kind: market, minutes: 80, fee: 0, indoor: false, kids: true, best: evening, note: "Skewers, flatbreads and persimmon cakes; the side lanes are cheaper than Beiyuanmen." }
  - { name: Shaanxi History Museum, wiki: Shaanxi History Museum, at: [34.2258, 108.9505], area: Yanta, kind: museum, minutes: 150, hours: "09:00-17:30", closed: [mon], fee: 0, indoor: true, kids: false, note: "Zhou bronzes and Tang gold; the free tickets go within minutes of release." }
  - { name: Great Mosque, wiki: Great Mosque of Xi'an, at: [34.2633, 108.9364], area: Muslim Quarter, kind: worship, minutes: 45, hours: "08:00-18:00", fee: 25, indoor: false, kids: false, note: "Chinese courtyards with a pagoda for a minaret; the prayer hall is for Muslims only." }
  - { name: Bell Tower, wiki: Bell Tower of Xi'an, at: [34.261, 108.9423], area: Bell Tower, kind: landmark, minutes: 35, hours: "08:30-18:00", fee: 30, indoor: false, kids: true, note: "The Ming tower at the city's central crossroads, reached by an underpass." }
  - { name: Drum Tower, wiki: Drum Tower of Xi'an, at: [34.2618, 108.9388], area: Bell Tower, kind: landmark, minutes: 35, hours: "08:30-18:00", fee: 30, indoor: false, kids: true, note: "Giant drums line the balcony, with short performances inside." }
  - { name: Grand Tang Mall, at: [34.2135, 108.9594], area: Yanta, kind: street, minutes: 80, fee: 0, indoor: false, kids: true, best: evening, note: "A Tang-themed avenue of lanterns, street shows and visitors in costume." }
  - { name: Stele Forest, wiki: Stele Forest, at: [34.2545, 108.948], area: South Gate, kind: museum, minutes: 90, hours: "09:00-17:00", indoor: true, kids: false, note: "Classic calligraphy carved in stone, including the Christian stele of 781." }
  - { name: Small Wild Goose Pagoda, wiki: Small Wild Goose Pagoda, at: [34.2408, 108.9374], area: Nanshaomen, kind: landmark, minutes: 50, hours: "09:00-17:00", closed: [tue], fee: 0, indoor: false, kids: false, note: "An eighth-century tower that lost its top to an earthquake, in a quiet park." }
  - { name: Xi'an Museum, wiki: Xi'an Museum, at: [34.2385, 108.9365], area: Nanshaomen, kind: museum, minutes: 75, hours: "09:00-17:00", closed: [tue], fee: 0, indoor: true, kids: false, note: "Tang figurines and a model of the old capital; reserve online." }
  - { name: Han Yangling, wiki: Yangling Mausoleum of Han, at: [34.4436, 108.9408], area: Weicheng, kind: museum, minutes: 130, hours: "08:30-17:00", indoor: true, kids: true, note: "Glass floors over pits of an emperor's doll-sized soldiers and livestock." }
  - { name: Daming Palace Park, wiki: Daming Palace, at: [34.2958, 108.9585], area: Daming Palace, kind: ruins, minutes: 110, hours: "09:00-17:00", indoor: false, kids: false, note: "Earth terraces and scale models trace the huge Tang palace." }
  - { name: Shuyuanmen, at: [34.254, 108.945], area: South Gate, kind: street, minutes: 35, hours: "09:00-19:00", fee: 0, indoor: false, kids: false, note: "Brush, ink and paper-cut stalls just inside the wall." }
  - { name: Tang Paradise, wiki: Tang Paradise, at: [34.214, 108.97], area: Yanta, kind: park, minutes: 130, hours: "09:00-21:00", indoor: false, kids: true, best: evening, note: "Modern Tang-style pavilions around a lake, with evening shows." }
  - { name: Banpo Museum, wiki: Banpo, at: [34.273, 109.0512], area: Banpo, kind: museum, minutes: 70, hours: "09:00-17:00", indoor: true, kids: false, note: "A roofed Neolithic village with its painted pottery." }
  - { name: Guangren Temple, wiki: Guangren Temple, at: [34.2765, 108.918], area: Muslim Quarter, kind: worship, minutes: 35, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, note: "A Tibetan Buddhist temple in the north-west corner of the wall." }
foodAreas:
  - { name: the Muslim Quarter, at: [34.2645, 108.9385], note: "Lamb soup with torn bread, skewers and cold noodles." }
  - { name: Sajinqiao, at: [34.2675, 108.928], note: "Peppery meatball soup and beef in flatbread." }
  - { name: Yongxingfang, at: [34.2665, 108.965], note: "Snacks from across Shaanxi in one courtyard." }
  - { name: the Big Goose Pagoda area, at: [34.218, 108.962], note: "Biangbiang noodles and gourd chicken." }
  - { name: the South Gate area, at: [34.256, 108.9405], note: "Pork roujiamo and dumpling houses." }
dayTrips:
  - { name: Terracotta Army, wiki: Terracotta Army, at: [34.385, 109.2731], mode: bus, travelMinutes: 75, minutes: 240, fare: 30, fee: 120, closed: [], essential: true, note: "Three pits of life-size soldiers; book with your passport and start at Pit 1." }
  - { name: Mount Hua, wiki: Mount Hua, at: [34.478, 110.082], mode: rail, travelMinutes: 90, minutes: 390, fare: 130, fee: 480, closed: [], note: "Granite peaks and cliff stairs; the price includes shuttles and two cable cars." }
  - { name: Famen Temple, wiki: Famen Temple, at: [34.438, 107.901], mode: bus, travelMinutes: 120, minutes: 210, fare: 80, fee: 100, closed: [], note: "Tang gold and glass found in a crypt with a relic of the Buddha." }
tips:
  - "The Terracotta Army lies 40 km out, so give it most of a day and book ahead."
  - "Ignore touts offering rides to the warriors, as they stop at shops and replica halls."
  - "Set up Alipay or WeChat Pay before arriving and carry your passport for every ticket."
  - "Do not take pork or alcohol into Muslim Quarter restaurants."
  - "For paomo, tear the bread into pea-sized pieces and hand the bowl back to be cooked."
  - "High-speed trains use Xi'an North, about half an hour from the centre on metro line 2."
