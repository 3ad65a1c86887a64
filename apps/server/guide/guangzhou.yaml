name: Guangzhou
aliases: [Canton]
country: CN
center: [23.1291, 113.2644]
timeZone: Asia/Shanghai
currency: CNY
airports: [CAN]
getAround: transit
base: { name: Beijing Road, at: [23.125, 113.264] }
costs: { lunch: 45, dinner: 110, transitRide: 4, taxiKm: 2.8, room: 480 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Canton Tower, wiki: Canton Tower, at: [23.1089, 113.319], area: Zhujiang New Town, kind: viewpoint, minutes: 90, hours: "09:30-22:00", fee: 150, indoor: true, kids: true, best: sunset, note: "A twisted 600 m tower; the open roof and its cabins cost extra." }
  - { name: Chen Clan Ancestral Hall, wiki: Chen Clan Ancestral Hall, at: [23.1297, 113.2405], area: Liwan, kind: museum, minutes: 80, hours: "09:00-17:30", fee: 10, indoor: false, kids: false, note: "Roof ridges crowded with ceramic figures, over halls of Cantonese crafts." }
  - { name: Shamian Island, wiki: Shamian, at: [23.1095, 113.2395], area: Liwan, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: true, note: "Former consulates and churches under banyans on a sandbank." }
  - { name: Nanyue King's Tomb, wiki: Museum of the Mausoleum of the Nanyue King, at: [23.1405, 113.2555], area: Yuexiu, kind: museum, minutes: 90, hours: "09:00-17:30", closed: [mon], fee: 10, indoor: true, kids: false, note: "Step into a 2,100-year-old tomb, then see the king's jade burial suit." }
  - { name: Yongqing Fang, at: [23.1175, 113.2325], area: Liwan, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Restored lanes off Enning Road with the Cantonese Opera Museum." }
  - { name: Yuexiu Park, wiki: Yuexiu Hill, at: [23.1425, 113.2605], area: Yuexiu, kind: park, minutes: 85, hours: "06:00-21:00", fee: 0, indoor: false, kids: true, best: morning, note: "The Five Rams statue, a stretch of Ming wall and the red Zhenhai Tower." }
  - { name: Temple of the Six Banyan Trees, wiki: Temple of the Six Banyan Trees, at: [23.131, 113.2548], area: Yuexiu, kind: worship, minutes: 40, hours: "08:00-17:00", indoor: false, kids: false, note: "An old Buddhist temple around the octagonal Flower Pagoda." }
  - { name: Beijing Road, wiki: Beijing Road (Guangzhou), at: [23.1235, 113.264], area: Beijing Road, kind: street, minutes: 55, fee: 0, indoor: false, kids: false, best: evening, note: "A shopping street with Song and Ming paving shown under glass." }
  - { name: Guangdong Museum, wiki: Guangdong Museum, at: [23.1175, 113.321], area: Zhujiang New Town, kind: museum, minutes: 110, hours: "09:00-17:00", closed: [mon], fee: 0, indoor: true, kids: true, note: "Chaozhou woodcarving, ink stones and dinosaurs; reserve online." }
  - { name: Sacred Heart Cathedral, wiki: Sacred Heart Cathedral (Guangzhou), at: [23.1173, 113.2548], area: Beijing Road, kind: worship, minutes: 30, closed: [mon], fee: 0, indoor: true, kids: false, note: "A twin-spired granite church of 1888; it shuts over lunch." }
  - { name: Sun Yat-sen Memorial Hall, wiki: Sun Yat-sen Memorial Hall (Guangzhou), at: [23.1355, 113.2595], area: Yuexiu, kind: landmark, minutes: 40, hours: "09:00-17:30", fee: 10, indoor: false, kids: false, note: "A blue-tiled octagon whose auditorium has no central pillars." }
  - { name: Baiyun Mountain, wiki: Baiyun Mountain (Guangdong), at: [23.185, 113.295], area: Baiyun, kind: nature, minutes: 190, hours: "06:00-18:00", fee: 5, indoor: false, kids: true, best: morning, note: "Take the cable car up, then follow shaded roads to Moxing Ridge." }
  - { name: Huacheng Square, wiki: Huacheng Square, at: [23.1263, 113.3193], area: Zhujiang New Town, kind: square, minutes: 45, fee: 0, indoor: false, kids: true, best: evening, note: "A garden avenue past Zaha Hadid's opera house towards the lit tower." }
  - { name: Guangxiao Temple, wiki: Guangxiao Temple (Guangzhou), at: [23.1322, 113.251], area: Yuexiu, kind: worship, minutes: 40, hours: "07:00-17:00", indoor: false, kids: false, note: "The city's oldest monastery, where the Zen patriarch Huineng was ordained." }
  - { name: Shangxiajiu, wiki: Shangxiajiu, at: [23.1175, 113.2425], area: Liwan, kind: street, minutes: 45, fee: 0, indoor: false, kids: false, note: "Arcaded shophouses with old teahouses and dessert shops." }
  - { name: Chimelong Safari Park, at: [23.005, 113.313], area: Panyu, kind: zoo, minutes: 330, hours: "09:30-18:00", indoor: false, kids: true, note: "Pandas, koalas and a small train through open enclosures." }
foodAreas:
  - { name: Xiguan, at: [23.119, 113.237], note: "Rice rolls, wonton noodles and boat congee on Baohua Road." }
  - { name: Beijing Road, at: [23.1225, 113.265], note: "Dim sum, roast goose and claypot rice." }
  - { name: Zhujiang New Town, at: [23.122, 113.319], note: "Modern Cantonese and Chaozhou beef hotpot." }
  - { name: Xihua Road, at: [23.1355, 113.245], note: "Cheap steamed rice rolls and fried dumplings." }
  - { name: Shamian, at: [23.1095, 113.2395], note: "Garden cafés and riverside dim sum." }
dayTrips:
  - { name: Foshan, wiki: Foshan Ancestral Temple, at: [23.031, 113.108], mode: rail, travelMinutes: 55, minutes: 270, fare: 14, fee: 20, closed: [], note: "Lion dances at the Ancestral Temple and the old Nanfeng pottery kiln." }
  - { name: Kaiping, wiki: Kaiping Diaolou, at: [22.373, 112.579], mode: car, travelMinutes: 130, minutes: 270, fare: 500, fee: 180, closed: [], note: "Fortified towers that returning emigrants built among the rice fields." }
tips:
  - "Go for dim sum in the morning and expect a small charge per person for tea."
  - "The first pot of hot water or tea on the table is for rinsing your bowl and chopsticks."
  - "Hotel prices soar during the Canton Fair, from mid-April and mid-October for three weeks."
  - "Set up Alipay or WeChat Pay before arriving and carry your passport for museums."
  - "The public water bus gives a river view for a fraction of the cruise fare."
  - "Fast trains to Hong Kong leave from both Guangzhou South and East, so check your ticket."
