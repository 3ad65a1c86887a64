name: Tbilisi
aliases: [Tiflis]
country: GE
center: [41.6934, 44.8015]
timeZone: Asia/Tbilisi
currency: GEL
airports: [TBS]
getAround: taxi
base: { name: Old Town, at: [41.6915, 44.8055] }
costs: { lunch: 28, dinner: 60, transitRide: 1, taxiKm: 1.5, room: 220 }
meals: { lunch: "14:00", dinner: "20:00" }
sights:
  - { name: Abanotubani, wiki: Abanotubani, at: [41.688, 44.811], area: Old Town, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: false, note: "Brick domes cover the sulphur baths; book a private room and a scrub." }
  - { name: Narikala, wiki: Narikala, at: [41.6878, 44.8086], area: Old Town, kind: viewpoint, minutes: 55, fee: 0, indoor: false, kids: true, best: sunset, note: "Ride the cable car to the fortress ridge; restoration may close the inner walls." }
  - { name: Holy Trinity Cathedral, wiki: Holy Trinity Cathedral of Tbilisi, at: [41.6975, 44.8166], area: Avlabari, kind: worship, minutes: 45, hours: "08:00-20:00", fee: 0, indoor: false, kids: false, note: "Georgia's largest church, finished in 2004, on a terrace above the river." }
  - { name: Georgian National Museum, wiki: Simon Janashia Museum of Georgia, at: [41.696, 44.8002], area: Rustaveli, kind: museum, minutes: 100, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Colchian gold in the basement and the Soviet occupation upstairs." }
  - { name: Mtatsminda, wiki: Mtatsminda Park, at: [41.6934, 44.7801], area: Mtatsminda, kind: viewpoint, minutes: 120, hours: "11:00-21:00", indoor: false, kids: true, best: sunset, note: "A funicular climbs past the writers' pantheon to a terrace and fairground." }
  - { name: Gabriadze Clock Tower, at: [41.6958, 44.8066], area: Old Town, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: true, note: "A puppeteer's crooked tower, with a short show at noon and seven." }
  - { name: Bridge of Peace, wiki: Bridge of Peace, at: [41.693, 44.8083], area: Old Town, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, best: evening, note: "A glass-roofed footbridge to Rike Park, lit after dark." }
  - { name: Metekhi Church, wiki: Metekhi, at: [41.6902, 44.8112], area: Avlabari, kind: worship, minutes: 25, hours: "09:00-18:00", fee: 0, indoor: false, kids: false, note: "A 13th-century church on a cliff beside King Vakhtang's statue." }
  - { name: Rustaveli Avenue, wiki: Rustaveli Avenue, at: [41.699, 44.797], area: Rustaveli, kind: street, minutes: 55, fee: 0, indoor: false, kids: false, note: "Parliament, Kashveti church and the striped opera house." }
  - { name: Dry Bridge Market, at: [41.701, 44.803], area: Rustaveli, kind: market, minutes: 50, hours: "11:00-17:00", fee: 0, indoor: false, kids: false, note: "Soviet medals, cameras and paintings laid out on the pavement." }
  - { name: Sioni Cathedral, wiki: Tbilisi Sioni Cathedral, at: [41.6913, 44.8075], area: Old Town, kind: worship, minutes: 20, hours: "09:00-19:00", fee: 0, indoor: true, kids: false, note: "A frescoed church that keeps St Nino's grapevine cross." }
  - { name: Mother of Georgia, wiki: Kartlis Deda, at: [41.6881, 44.8046], area: Old Town, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: false, note: "A 20 m figure with wine for friends and a sword for enemies." }
  - { name: Chronicle of Georgia, wiki: Chronicle of Georgia, at: [41.7707, 44.8104], area: Tbilisi Sea, kind: landmark, minutes: 50, fee: 0, indoor: false, kids: true, note: "Giant pillars of kings and gospel scenes above the reservoir." }
  - { name: National Botanical Garden, wiki: National Botanical Garden of Georgia, at: [41.686, 44.805], area: Old Town, kind: garden, minutes: 85, hours: "09:00-17:30", indoor: false, kids: true, note: "A gorge of trees and a waterfall behind the fortress." }
  - { name: Sololaki, wiki: Sololaki, at: [41.6905, 44.7985], area: Sololaki, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "Merchants' mansions with painted entrance halls and wooden galleries." }
  - { name: Anchiskhati Basilica, wiki: Anchiskhati Basilica, at: [41.6956, 44.8069], area: Old Town, kind: worship, minutes: 20, hours: "09:00-18:00", fee: 0, indoor: true, kids: false, note: "The city's oldest church, with polyphonic chant on Sunday mornings." }
  - { name: Fabrika, at: [41.7095, 44.8028], area: Chugureti, kind: neighbourhood, minutes: 50, hours: "11:00-23:00", fee: 0, indoor: false, kids: false, best: evening, note: "A Soviet sewing factory whose yard now holds studios and bars." }
  - { name: Open Air Museum of Ethnography, wiki: Tbilisi Open Air Museum of Ethnography, at: [41.702, 44.744], area: Vake, kind: museum, minutes: 90, hours: "10:00-17:00", closed: [mon], indoor: false, kids: true, note: "Farmhouses from each region on a hillside below Turtle Lake." }
foodAreas:
  - { name: the Old Town, at: [41.6905, 44.808], note: "Khinkali and khachapuri on balconied lanes." }
  - { name: Sololaki, at: [41.691, 44.7995], note: "Home-style cooking and cellars of amber wine." }
  - { name: Aghmashenebeli Avenue, at: [41.7065, 44.801], note: "Georgian and Turkish restaurants on a restored street." }
  - { name: Vera, at: [41.706, 44.786], note: "Wine bars and modern Georgian kitchens." }
  - { name: Vake, at: [41.7095, 44.76], note: "Bakeries and cafés near the park." }
dayTrips:
  - { name: Mtskheta, wiki: Mtskheta, at: [41.8422, 44.721], mode: car, travelMinutes: 35, minutes: 210, fare: 40, fee: 0, closed: [], note: "Svetitskhoveli Cathedral and hilltop Jvari at the old capital." }
  - { name: Kazbegi, wiki: Gergeti Trinity Church, at: [42.6625, 44.6203], mode: car, travelMinutes: 180, minutes: 210, fare: 120, fee: 0, closed: [], note: "The Military Highway to a church below Mount Kazbek; snow can close it." }
  - { name: Sighnaghi, wiki: Signagi, at: [41.619, 45.922], mode: bus, travelMinutes: 110, minutes: 270, fare: 30, fee: 0, closed: [], note: "A walled hill town with Kakheti's clay-jar wines." }
  - { name: Gori and Uplistsikhe, wiki: Uplistsikhe, at: [41.9675, 44.2075], mode: car, travelMinutes: 85, minutes: 270, fare: 90, fee: 30, closed: [mon], note: "A cave town and the Stalin Museum." }
tips:
  - "Use Bolt for taxis, since street cabs have no meters."
  - "Tap a bank card on the metro and city buses."
  - "Hold khinkali by the knot, sip the broth first and leave the knot on the plate."
  - "Churches expect covered legs, and a headscarf for women."
  - "Keep clear of protests near Parliament, where foreigners have been fined or detained."
  - "Carry proof of health and accident insurance, which Georgia requires of visitors."
