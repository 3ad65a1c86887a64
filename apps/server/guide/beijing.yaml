name: Beijing
aliases: [Peking]
country: CN
center: [39.9042, 116.4074]
timeZone: Asia/Shanghai
currency: CNY
airports: [PEK, PKX]
getAround: transit
base: { name: Wangfujing, at: [39.914, 116.405] }
costs: { lunch: 55, dinner: 130, transitRide: 4, taxiKm: 2.8, room: 650 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Forbidden City, wiki: Forbidden City, at: [39.9158, 116.3908], area: Tiananmen, kind: palace, minutes: 210, hours: "08:30-16:30", closed: [mon], fee: 60, indoor: false, kids: true, best: morning, note: "Walk south to north through the emperors' halls; book seven days ahead." }
  - { name: Temple of Heaven, wiki: Temple of Heaven, at: [39.8822, 116.4066], area: Temple of Heaven, kind: worship, minutes: 130, hours: "08:00-17:00", closed: [mon], fee: 34, indoor: false, kids: true, best: morning, note: "The round Hall of Prayer, in a park where retirees dance and play cards." }
  - { name: Summer Palace, wiki: Summer Palace, at: [39.9975, 116.2689], area: Haidian, kind: palace, minutes: 210, hours: "08:30-17:00", closed: [mon], fee: 60, indoor: false, kids: true, note: "The painted Long Corridor, a marble boat and temples above Kunming Lake." }
  - { name: Tiananmen Square, wiki: Tiananmen Square, at: [39.9022, 116.3914], area: Tiananmen, kind: square, minutes: 60, fee: 0, indoor: false, kids: false, note: "Reserve at least a day ahead and allow time for passport checks." }
  - { name: Jingshan Park, wiki: Jingshan Park, at: [39.9236, 116.3903], area: Shichahai, kind: viewpoint, minutes: 50, hours: "06:30-20:00", fee: 2, indoor: false, kids: true, best: sunset, note: "Climb to the top pavilion for the view over the Forbidden City's roofs." }
  - { name: Lama Temple, wiki: Yonghe Temple, at: [39.9467, 116.4111], area: Yonghegong, kind: worship, minutes: 75, hours: "09:00-16:00", fee: 25, indoor: false, kids: false, note: "Tibetan Buddhist halls ending in an 18 m sandalwood Maitreya." }
  - { name: Beihai Park, wiki: Beihai Park, at: [39.925, 116.383], area: Shichahai, kind: park, minutes: 90, hours: "06:30-20:00", fee: 10, indoor: false, kids: true, note: "An imperial lake with a white stupa and a glazed nine-dragon wall." }
  - { name: National Museum of China, wiki: National Museum of China, at: [39.9037, 116.395], area: Tiananmen, kind: museum, minutes: 160, hours: "09:00-17:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Go straight to Ancient China in the basement; reservation is required." }
  - { name: Houhai, wiki: Shichahai, at: [39.938, 116.387], area: Shichahai, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: true, best: evening, note: "Willow-lined lakes and lanes around Silver Ingot Bridge." }
  - { name: "798 Art Zone", wiki: "798 Art Zone", at: [39.984, 116.489], area: "798", kind: gallery, minutes: 160, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "Galleries in an East German-designed factory; UCCA has its own ticket." }
  - { name: Drum and Bell Towers, wiki: Drum Tower and Bell Tower of Beijing, at: [39.9393, 116.3897], area: Shichahai, kind: landmark, minutes: 55, hours: "09:30-16:30", fee: 30, indoor: false, kids: true, note: "Steep stairs lead to drumming displays and a view over the hutongs." }
  - { name: Nanluoguxiang, wiki: Nanluoguxiang, at: [39.936, 116.397], area: Shichahai, kind: street, minutes: 50, fee: 0, indoor: false, kids: false, note: "A busy snack lane; turn into Mao'er or Ju'er Hutong for quiet courtyards." }
  - { name: Qianmen Street, at: [39.8945, 116.392], area: Qianmen, kind: street, minutes: 60, fee: 0, indoor: false, kids: true, best: evening, note: "Rebuilt shopfronts below the old city gate, with Dashilar's silk and tea shops." }
  - { name: Confucius Temple, wiki: Beijing Temple of Confucius, at: [39.9453, 116.4083], area: Yonghegong, kind: worship, minutes: 65, hours: "09:00-17:00", closed: [mon], fee: 30, indoor: false, kids: false, note: "Stone lists of exam graduates, with the Imperial College next door." }
  - { name: Prince Gong's Mansion, wiki: Prince Gong's Mansion, at: [39.9355, 116.38], area: Shichahai, kind: palace, minutes: 85, hours: "08:30-17:00", closed: [mon], fee: 40, indoor: false, kids: false, note: "The best-kept princely house, with rockeries and a private theatre." }
  - { name: Old Summer Palace, wiki: Old Summer Palace, at: [40.0071, 116.2925], area: Haidian, kind: ruins, minutes: 130, hours: "07:00-17:30", fee: 25, indoor: false, kids: false, note: "Lakes and the toppled marble of palaces burned by British and French troops in 1860." }
  - { name: Olympic Park, wiki: Beijing National Stadium, at: [39.9915, 116.3903], area: Olympic Park, kind: landmark, minutes: 70, fee: 0, indoor: false, kids: true, best: evening, note: "See the Bird's Nest and Water Cube lit up from the plaza between them." }
  - { name: Wangfujing, wiki: Wangfujing, at: [39.911, 116.405], area: Wangfujing, kind: street, minutes: 55, hours: "10:00-22:00", fee: 0, indoor: false, kids: false, note: "A pedestrian shopping street of bookshops, tea merchants and malls." }
  - { name: Panjiayuan Market, wiki: Beijing Antique Market, at: [39.874, 116.452], area: Panjiayuan, kind: market, minutes: 90, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, best: morning, note: "Beads, posters and reproduction antiques, fullest on weekend mornings." }
  - { name: Beijing Zoo, wiki: Beijing Zoo, at: [39.9385, 116.331], area: Xizhimen, kind: zoo, minutes: 120, hours: "07:30-17:00", fee: 19, indoor: false, kids: true, best: morning, note: "Go first to the panda house, while the animals are awake and feeding." }
  - { name: Capital Museum, wiki: Capital Museum, at: [39.905, 116.3358], area: Xicheng, kind: museum, minutes: 110, hours: "09:00-17:00", closed: [mon], fee: 0, indoor: true, kids: true, note: "Beijing's own history and street customs, with fine porcelain and Buddhas." }
  - { name: National Centre for the Performing Arts, wiki: National Centre for the Performing Arts (China), at: [39.9033, 116.3836], area: Tiananmen, kind: theatre, minutes: 55, hours: "09:00-17:00", closed: [mon], fee: 40, indoor: true, kids: false, note: "A titanium dome entered through a passage beneath its lake." }
  - { name: Imperial Ancestral Temple, wiki: Imperial Ancestral Temple, at: [39.91, 116.3936], area: Tiananmen, kind: worship, minutes: 45, hours: "09:00-16:30", closed: [mon], indoor: false, kids: false, note: "Ming halls as grand as the palace next door, with far fewer people." }
  - { name: Wudaoying Hutong, at: [39.9472, 116.407], area: Yonghegong, kind: street, minutes: 40, fee: 0, indoor: false, kids: false, note: "Cafés and small design shops in a lane opposite the Lama Temple." }
  - { name: Fragrant Hills, wiki: Fragrant Hills, at: [39.991, 116.1796], area: Western Hills, kind: park, minutes: 180, hours: "06:30-18:00", fee: 10, indoor: false, kids: false, note: "A hill park with a chairlift, red with smoke trees in late October." }
  - { name: Universal Beijing Resort, wiki: Universal Beijing Resort, at: [39.854, 116.675], area: Tongzhou, kind: amusement, minutes: 480, hours: "10:00-19:00", indoor: false, kids: true, note: "Kung Fu Panda, Transformers and Harry Potter lands on the subway." }
  - { name: Liulichang, wiki: Liulichang, at: [39.8945, 116.3785], area: Qianmen, kind: street, minutes: 45, hours: "09:30-17:30", fee: 0, indoor: false, kids: false, note: "Shops for brushes, ink, paper and seals carved with your name." }
  - { name: Sanlitun, wiki: Sanlitun, at: [39.9335, 116.4485], area: Sanlitun, kind: neighbourhood, minutes: 80, hours: "10:00-22:00", fee: 0, indoor: false, kids: false, best: evening, note: "Open-air malls and bars in the embassy quarter." }
  - { name: National Art Museum of China, wiki: National Art Museum of China, at: [39.9238, 116.4028], area: Wangfujing, kind: gallery, minutes: 80, hours: "09:00-17:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Changing shows of ink painting and modern Chinese art; reserve online." }
  - { name: Ancient Observatory, wiki: Beijing Ancient Observatory, at: [39.906, 116.4283], area: Jianguomen, kind: museum, minutes: 45, hours: "09:00-16:30", closed: [mon], fee: 20, indoor: false, kids: true, note: "Jesuit-designed bronze instruments on top of a Ming tower." }
  - { name: Zhihua Temple, wiki: Zhihua Temple, at: [39.916, 116.4262], area: Jianguomen, kind: worship, minutes: 45, hours: "09:00-16:30", closed: [mon], fee: 20, indoor: false, kids: false, note: "Black-tiled Ming halls where musicians play a 500-year-old repertoire." }
  - { name: White Dagoba Temple, wiki: Miaoying Temple, at: [39.9238, 116.357], area: Xicheng, kind: worship, minutes: 45, hours: "09:00-17:00", closed: [mon], fee: 20, indoor: false, kids: false, note: "A 51 m stupa built for Kublai Khan by a Nepalese architect." }
  - { name: Fayuan Temple, wiki: Fayuan Temple, at: [39.884, 116.3637], area: Niujie, kind: worship, minutes: 45, hours: "08:30-16:00", closed: [mon], indoor: false, kids: false, note: "A working monastery founded in 645, known for its April lilacs." }
  - { name: Niujie Mosque, wiki: Niujie Mosque, at: [39.8845, 116.3575], area: Niujie, kind: worship, minutes: 35, hours: "08:30-16:00", indoor: false, kids: false, note: "The city's oldest mosque, built like a Chinese temple; dress modestly." }
  - { name: White Cloud Temple, wiki: White Cloud Temple, at: [39.899, 116.3378], area: Xicheng, kind: worship, minutes: 55, hours: "08:30-16:00", fee: 10, indoor: false, kids: false, note: "A Taoist monastery where visitors rub stone monkeys for luck." }
  - { name: Zhongshan Park, wiki: Zhongshan Park (Beijing), at: [39.9095, 116.3883], area: Tiananmen, kind: park, minutes: 45, hours: "06:30-19:00", fee: 3, indoor: false, kids: false, note: "Old cypresses and an altar of five-coloured earth beside the palace moat." }
  - { name: Ming City Wall Ruins Park, wiki: Ming City Wall Relics Park, at: [39.9, 116.425], area: Jianguomen, kind: ruins, minutes: 45, fee: 0, indoor: false, kids: false, note: "A surviving stretch of the city wall that ends at a great corner tower." }
  - { name: Hongqiao Pearl Market, at: [39.885, 116.4145], area: Temple of Heaven, kind: market, minutes: 50, hours: "10:00-19:00", fee: 0, indoor: true, kids: false, note: "Floors of pearls and souvenirs by the temple's east gate; bargain hard." }
  - { name: Ditan Park, wiki: Temple of Earth, at: [39.952, 116.4097], area: Yonghegong, kind: park, minutes: 45, hours: "06:00-20:30", fee: 2, indoor: false, kids: true, best: morning, note: "The square Altar of Earth, with a ginkgo avenue and morning exercisers." }
  - { name: China Science and Technology Museum, wiki: China Science and Technology Museum, at: [40.0045, 116.392], area: Olympic Park, kind: museum, minutes: 150, hours: "09:30-17:00", closed: [mon], fee: 30, indoor: true, kids: true, note: "Hands-on halls, including working models of ancient Chinese inventions." }
  - { name: National Botanical Garden, wiki: China National Botanical Garden, at: [39.9927, 116.2094], area: Western Hills, kind: garden, minutes: 130, hours: "08:00-16:30", indoor: false, kids: true, note: "Glasshouses, spring peach blossom and a temple with a reclining Buddha." }
  - { name: Dongyue Temple, wiki: Beijing Dongyue Temple, at: [39.9237, 116.4377], area: Sanlitun, kind: worship, minutes: 45, hours: "08:30-16:30", closed: [mon], fee: 10, indoor: false, kids: false, note: "Plaster officials staff the 76 departments of the Taoist afterlife." }
foodAreas:
  - { name: Qianmen, at: [39.8945, 116.391], note: "Roast duck, shaomai and copper-pot mutton." }
  - { name: Ghost Street, at: [39.9395, 116.42], only: dinner, note: "Spicy crayfish and hotpot until the small hours." }
  - { name: Gulou, at: [39.9392, 116.393], note: "Zhajiang noodles, dumplings and courtyard restaurants." }
  - { name: Wangfujing, at: [39.914, 116.405], note: "Duck houses and mall restaurant floors." }
  - { name: Niujie, at: [39.886, 116.357], note: "Hui Muslim beef buns, lamb hotpot and sticky cakes." }
  - { name: Sanlitun, at: [39.9335, 116.4485], note: "Yunnan, Sichuan and foreign kitchens." }
  - { name: Huguosi Street, at: [39.9335, 116.369], note: "Old Beijing snacks such as pea cake and fried rings." }
  - { name: Wudaoying Hutong, at: [39.9472, 116.407], note: "Vegetarian restaurants and small cafés." }
  - { name: "798", at: [39.984, 116.489], only: lunch, note: "Cafés and bistros between the galleries." }
  - { name: Xiyuan, at: [39.997, 116.286], note: "Noodle shops and chains between the two summer palaces." }
  - { name: Ciqikou, at: [39.8905, 116.413], note: "Noodles and sour mung-bean milk north of the Temple of Heaven." }
dayTrips:
  - { name: Great Wall at Mutianyu, wiki: Mutianyu, at: [40.438, 116.562], mode: bus, travelMinutes: 100, minutes: 270, fare: 80, fee: 200, closed: [], essential: true, note: "Restored towers on a wooded ridge; the price includes shuttle and cable car." }
  - { name: Great Wall at Badaling, wiki: Badaling, at: [40.354, 116.007], mode: rail, travelMinutes: 70, minutes: 210, fare: 60, fee: 40, closed: [], note: "The busiest section, but the easiest to reach by high-speed train." }
  - { name: Ming Tombs, wiki: Ming tombs, at: [40.253, 116.2175], mode: car, travelMinutes: 70, minutes: 240, fare: 180, fee: 130, closed: [], note: "The Sacred Way's stone animals and Dingling's underground vault." }
  - { name: Tianjin, wiki: Tianjin, at: [39.13, 117.195], mode: rail, travelMinutes: 60, minutes: 330, fare: 120, fee: 0, closed: [], note: "Streets of European concession houses along the Hai River." }
tips:
  - "Link a bank card to Alipay or WeChat Pay before you fly, as almost everything is paid by phone."
  - "Carry your passport every day, because it is your ticket at most sights and stations."
  - "Forbidden City tickets are released seven days ahead at 20:00 Beijing time and often sell out."
  - "Google, WhatsApp and many foreign sites are blocked on local networks, though roaming data usually reaches them."
  - "Use Amap or Apple Maps for directions and DiDi for taxis."
  - "Keep your hotel's name and address in Chinese characters to show drivers."
  - "Most museums and the halls inside the big parks close on Monday."
  - "Avoid the first weeks of May and October and the Lunar New Year, when sights and trains are full."
  - "Decline invitations from strangers to a teahouse or art show, which end in a huge bill."
  - "Every subway station scans bags, so add a few minutes to each ride."
  - "Drink boiled or bottled water and carry tissues for public toilets."
