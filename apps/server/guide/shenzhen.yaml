name: Shenzhen
country: CN
center: [22.5431, 114.0579]
timeZone: Asia/Shanghai
currency: CNY
airports: [SZX, HKG]
getAround: transit
base: { name: Futian, at: [22.538, 114.054] }
costs: { lunch: 45, dinner: 120, transitRide: 4, taxiKm: 2.8, room: 520 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Ping An Finance Centre, wiki: Ping An Finance Centre, at: [22.5364, 114.0503], area: Futian, kind: viewpoint, minutes: 65, hours: "10:00-20:00", indoor: true, kids: true, best: sunset, note: "A 116th-floor deck that looks over the border into Hong Kong." }
  - { name: Huaqiangbei, wiki: Huaqiangbei, at: [22.546, 114.081], area: Huaqiangbei, kind: market, minutes: 100, hours: "10:00-19:00", fee: 0, indoor: true, kids: false, note: "Tower after tower of components, drones and gadgets; test before paying." }
  - { name: Lianhuashan Park, wiki: Lianhuashan Park, at: [22.555, 114.0499], area: Futian, kind: park, minutes: 70, hours: "06:00-22:00", fee: 0, indoor: false, kids: true, best: sunset, note: "A short climb to Deng Xiaoping's statue and the view down the city's axis." }
  - { name: OCT Loft, at: [22.5425, 113.9885], area: Overseas Chinese Town, kind: neighbourhood, minutes: 85, hours: "10:00-21:00", fee: 0, indoor: false, kids: false, note: "Old factories holding galleries, bookshops and coffee roasters." }
  - { name: Nantou Ancient City, wiki: Nantou (historic town), at: [22.542, 113.915], area: Nanshan, kind: neighbourhood, minutes: 85, fee: 0, indoor: false, kids: false, note: "A Ming gate leads to an urban village of small exhibitions and snack shops." }
  - { name: Shenzhen Bay Park, wiki: Shenzhen Bay Park, at: [22.5245, 113.9881], area: Shenzhen Bay, kind: park, minutes: 80, hours: "06:00-23:00", fee: 0, indoor: false, kids: true, best: sunset, note: "A long shore path where wading birds gather in winter." }
  - { name: Splendid China Folk Village, wiki: Splendid China Folk Village, at: [22.5335, 113.983], area: Overseas Chinese Town, kind: amusement, minutes: 240, hours: "10:00-21:00", indoor: false, kids: true, note: "China's monuments in miniature, with dance and horse shows." }
  - { name: Shenzhen Museum, wiki: Shenzhen Museum, at: [22.546, 114.057], area: Futian, kind: museum, minutes: 85, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: true, kids: true, note: "How a border county became a megacity in forty years." }
  - { name: Dafen Oil Painting Village, wiki: Dafen Village, at: [22.612, 114.132], area: Dafen, kind: neighbourhood, minutes: 85, hours: "10:00-18:00", fee: 0, indoor: false, kids: true, note: "Alleys of painters copying masterpieces; many offer easels for a lesson." }
  - { name: Window of the World, wiki: Window of the World, at: [22.5375, 113.9695], area: Overseas Chinese Town, kind: amusement, minutes: 220, hours: "09:30-21:00", indoor: false, kids: true, note: "Scale copies of world landmarks around a 108 m Eiffel Tower." }
  - { name: Sea World, wiki: Sea World (Shenzhen), at: [22.4865, 113.912], area: Shekou, kind: square, minutes: 65, fee: 0, indoor: false, kids: true, best: evening, note: "A landlocked French liner surrounded by fountains and restaurants." }
  - { name: Dongmen, wiki: "Dongmen, Shenzhen", at: [22.548, 114.114], area: Luohu, kind: market, minutes: 70, hours: "11:00-22:00", fee: 0, indoor: false, kids: false, best: evening, note: "The old market town, now a maze of cheap fashion and snack halls." }
  - { name: Fairy Lake Botanical Garden, wiki: Fairy Lake Botanical Garden, at: [22.5787, 114.1656], area: Luohu, kind: garden, minutes: 170, hours: "08:00-18:00", fee: 15, indoor: false, kids: true, note: "Cycads, petrified trees and Hongfa Temple in a mountain valley." }
  - { name: Museum of Contemporary Art and Urban Planning, at: [22.549, 114.057], area: Futian, kind: gallery, minutes: 65, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Changing shows around a mirrored steel cloud in the atrium." }
  - { name: Sea World Culture and Arts Center, wiki: Sea World Culture and Arts Center, at: [22.4825, 113.912], area: Shekou, kind: gallery, minutes: 60, hours: "10:00-19:00", closed: [mon], indoor: true, kids: false, note: "Design exhibitions in a Fumihiko Maki building with a roof garden." }
  - { name: Talent Park, at: [22.514, 113.94], area: Shenzhen Bay, kind: park, minutes: 50, fee: 0, indoor: false, kids: true, best: evening, note: "A lagoon loop under the lit towers of Houhai." }
foodAreas:
  - { name: Futian, at: [22.536, 114.05], note: "Coconut chicken hotpot and dim sum around Coco Park." }
  - { name: Dongmen, at: [22.548, 114.114], note: "Skewers, oysters and noodles from every province." }
  - { name: Shekou, at: [22.4865, 113.912], note: "Seafood and foreign restaurants around the ship." }
  - { name: OCT Loft, at: [22.5425, 113.9885], note: "Cafés and vegetarian kitchens." }
  - { name: Nantou, at: [22.542, 113.915], note: "Roast goose and Cantonese sweet soups." }
  - { name: Huaqiangbei, at: [22.548, 114.083], note: "Chaozhou beef and pork-knuckle rice." }
dayTrips:
  - { name: Dapeng Fortress, wiki: Dapeng Fortress, at: [22.597, 114.508], mode: bus, travelMinutes: 110, minutes: 240, fare: 30, fee: 0, closed: [], note: "A walled Ming garrison village beside Jiaochangwei beach." }
  - { name: Hong Kong, wiki: Hong Kong, at: [22.3035, 114.165], mode: rail, travelMinutes: 60, minutes: 420, fare: 150, fee: 0, closed: [], note: "The harbour is a short fast train away; check that your visa allows re-entry." }
  - { name: Guangzhou, wiki: Guangzhou, at: [23.125, 113.264], mode: rail, travelMinutes: 80, minutes: 360, fare: 160, fee: 10, closed: [], note: "Dim sum, Shamian Island and the Chen Clan hall." }
tips:
  - "Hong Kong is across a full border, so a single-entry China visa ends when you cross."
  - "Set up Alipay or WeChat Pay first, as many restaurants take orders only by QR code."
  - "Google and WhatsApp stop working on local networks once you cross from Hong Kong."
  - "The city runs 40 km from east to west, so keep each day to one or two districts."
  - "Branded goods at very low prices in Huaqiangbei and Luohu are copies."
  - "Parks and metro lines can close for typhoons from July to September."
