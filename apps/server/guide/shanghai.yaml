name: Shanghai
country: CN
center: [31.2304, 121.4737]
timeZone: Asia/Shanghai
currency: CNY
airports: [PVG, SHA]
getAround: transit
base: { name: People's Square, at: [31.2345, 121.472] }
costs: { lunch: 60, dinner: 150, transitRide: 4, taxiKm: 3, room: 700 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: The Bund, wiki: The Bund, at: [31.24, 121.486], area: The Bund, kind: street, minutes: 70, fee: 0, indoor: false, kids: true, best: evening, note: "Banks and hotels of the 1920s face Pudong's towers; both sides are lit until about ten." }
  - { name: Yu Garden, wiki: Yu Garden, at: [31.229, 121.4875], area: Old City, kind: garden, minutes: 85, hours: "09:00-16:30", closed: [mon], fee: 40, indoor: false, kids: false, best: morning, note: "Ming rockeries and dragon walls, beside the zigzag bridge and bazaar." }
  - { name: Shanghai Tower, wiki: Shanghai Tower, at: [31.2355, 121.501], area: Lujiazui, kind: viewpoint, minutes: 75, hours: "09:00-21:30", fee: 180, indoor: true, kids: true, best: sunset, note: "A deck at 546 m that looks down on the other skyscrapers; skip it in haze." }
  - { name: Shanghai Museum East, at: [31.2215, 121.5345], area: Century Park, kind: museum, minutes: 180, hours: "10:00-18:00", closed: [tue], fee: 0, indoor: true, kids: false, note: "The museum's main bronze, ceramic and painting collections." }
  - { name: Nanjing Road, wiki: Nanjing Road, at: [31.2375, 121.475], area: People's Square, kind: street, minutes: 60, fee: 0, indoor: false, kids: true, best: evening, note: "A neon-lit pedestrian street from People's Square to the river." }
  - { name: Wukang Road, wiki: Wukang Road, at: [31.209, 121.435], area: French Concession, kind: street, minutes: 75, fee: 0, indoor: false, kids: false, note: "Plane trees, villas and the ship-shaped Wukang Mansion." }
  - { name: Jade Buddha Temple, wiki: Jade Buddha Temple, at: [31.2434, 121.4402], area: Jing'an, kind: worship, minutes: 55, hours: "08:00-16:30", indoor: false, kids: false, note: "Two white jade Buddhas from Burma in a working monastery." }
  - { name: Tianzifang, wiki: Tianzifang, at: [31.21, 121.464], area: French Concession, kind: neighbourhood, minutes: 60, hours: "10:00-21:00", fee: 0, indoor: false, kids: false, note: "Craft shops and cafés packed into old residential alleys." }
  - { name: Oriental Pearl Tower, wiki: Oriental Pearl Tower, at: [31.2419, 121.4952], area: Lujiazui, kind: viewpoint, minutes: 90, hours: "09:00-21:00", indoor: true, kids: true, note: "A glass-floored ring, with a city history museum in the base." }
  - { name: Xintiandi, wiki: Xintiandi, at: [31.222, 121.47], area: French Concession, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "Rebuilt stone-gate houses, next to the site of the Communist Party's first congress." }
  - { name: Jing'an Temple, wiki: Jing'an Temple, at: [31.225, 121.4407], area: Jing'an, kind: worship, minutes: 40, hours: "07:30-17:00", fee: 50, indoor: false, kids: false, note: "Gilded roofs and teak halls hemmed in by malls." }
  - { name: Shanghai Disneyland, wiki: Shanghai Disneyland, at: [31.144, 121.657], area: Chuansha, kind: amusement, minutes: 480, hours: "08:30-20:30", indoor: false, kids: true, note: "Tron and Zootopia rides; dated tickets are tied to your passport." }
  - { name: Shanghai Museum, wiki: Shanghai Museum, at: [31.2303, 121.4706], area: People's Square, kind: museum, minutes: 90, hours: "09:00-17:00", closed: [mon], indoor: true, kids: false, note: "The original cauldron-shaped building, often given over to big visiting shows." }
  - { name: M50, wiki: "50 Moganshan Road", at: [31.2495, 121.445], area: Jing'an, kind: gallery, minutes: 70, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "Contemporary galleries in a textile mill on Suzhou Creek." }
  - { name: Jewish Refugees Museum, wiki: Shanghai Jewish Refugees Museum, at: [31.256, 121.505], area: Hongkou, kind: museum, minutes: 70, hours: "09:00-17:00", closed: [mon], fee: 20, indoor: true, kids: false, note: "A synagogue that tells of some 20,000 people who fled here from the Nazis." }
  - { name: Museum of Art Pudong, at: [31.2405, 121.492], area: Lujiazui, kind: gallery, minutes: 100, hours: "10:00-21:00", indoor: true, kids: false, note: "Loan exhibitions and a mirrored hall facing the Bund." }
  - { name: People's Park, wiki: People's Park (Shanghai), at: [31.234, 121.4685], area: People's Square, kind: park, minutes: 35, hours: "06:00-18:00", fee: 0, indoor: false, kids: false, note: "Part of the old racecourse, where parents advertise for in-laws at weekends." }
  - { name: Longhua Temple, wiki: Longhua Temple, at: [31.1758, 121.4472], area: Xuhui, kind: worship, minutes: 55, hours: "07:00-16:30", indoor: false, kids: false, note: "A large monastery with a tenth-century pagoda and a noodle canteen." }
foodAreas:
  - { name: Huanghe Road, at: [31.2365, 121.466], note: "Soup dumplings and pan-fried buns." }
  - { name: Yuyuan Bazaar, at: [31.228, 121.487], note: "Xiaolongbao and sweet rice balls under tiled roofs." }
  - { name: the French Concession, at: [31.2155, 121.452], note: "Red-braised pork, noodle shops and bistros." }
  - { name: Lujiazui, at: [31.2385, 121.497], note: "Regional Chinese restaurants in the malls." }
  - { name: Yunnan South Road, at: [31.2295, 121.4765], note: "Old local names for poached chicken and pork chops with rice cakes." }
  - { name: Jing'an, at: [31.2275, 121.4435], note: "Noodles with crab or yellow croaker, and small wine bars." }
dayTrips:
  - { name: Suzhou, wiki: Suzhou, at: [31.326, 120.625], mode: rail, travelMinutes: 60, minutes: 360, fare: 90, fee: 120, closed: [], note: "The Humble Administrator's Garden and the canals of Pingjiang Road." }
  - { name: Zhujiajiao, wiki: Zhujiajiao, at: [31.112, 121.051], mode: rail, travelMinutes: 80, minutes: 240, fare: 16, fee: 0, closed: [], note: "A canal town with stone bridges, on metro line 17." }
  - { name: Hangzhou, wiki: West Lake, at: [30.248, 120.145], mode: rail, travelMinutes: 100, minutes: 360, fare: 170, fee: 0, closed: [], note: "Walk West Lake's causeways and take a boat to its islands." }
tips:
  - "Set up Alipay or WeChat Pay with your bank card before you arrive."
  - "Carry your passport for museums, ticket gates and intercity trains."
  - "Many foreign apps are blocked on local networks, so install Amap and DiDi first."
  - "The two-yuan public ferry crosses the Huangpu with the same view as a cruise."
  - "Refuse invitations to tea ceremonies or bars from strangers on Nanjing Road."
  - "Check whether your train leaves from Hongqiao or Shanghai station, and arrive 40 minutes early."
