name: Chiang Mai
aliases: [Chiangmai]
country: TH
center: [18.7883, 98.9853]
timeZone: Asia/Bangkok
currency: THB
airports: [CNX]
getAround: taxi
base: { name: Old City, at: [18.788, 98.988] }
costs: { lunch: 120, dinner: 350, transitRide: 30, taxiKm: 15, room: 1700 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Wat Phra That Doi Suthep, wiki: Wat Phra That Doi Suthep, at: [18.805, 98.9216], area: Doi Suthep, kind: worship, minutes: 100, hours: "06:00-20:00", fee: 50, indoor: false, kids: true, best: morning, note: "A 306-step serpent stair climbs to a golden stupa high above the city." }
  - { name: Wat Chedi Luang, wiki: Wat Chedi Luang, at: [18.787, 98.9866], area: Old City, kind: worship, minutes: 55, hours: "08:00-17:00", fee: 50, indoor: false, kids: true, note: "A huge broken brick stupa, with tables where monks chat to visitors." }
  - { name: Wat Phra Singh, wiki: Wat Phra Singh, at: [18.7885, 98.9814], area: Old City, kind: worship, minutes: 50, hours: "08:00-17:00", fee: 50, indoor: false, kids: false, note: "The small Lai Kham hall has murals of 19th-century northern life." }
  - { name: Sunday Walking Street, at: [18.788, 98.9895], area: Old City, kind: market, minutes: 110, hours: "17:00-22:00", closed: [mon, tue, wed, thu, fri, sat], fee: 0, indoor: false, kids: true, best: evening, note: "Crafts along Ratchadamnoen Road and food in the temple yards." }
  - { name: Wat Pha Lat, at: [18.799, 98.9342], area: Doi Suthep, kind: worship, minutes: 55, hours: "06:00-18:00", indoor: false, kids: false, note: "Mossy shrines by a waterfall, reached by road or the Monk's Trail." }
  - { name: Wat Umong, wiki: Wat Umong, at: [18.7832, 98.9513], area: Suthep, kind: worship, minutes: 55, hours: "06:00-18:00", indoor: false, kids: true, note: "Brick meditation tunnels and a turtle pond in a wood." }
  - { name: Warorot Market, wiki: Warorot Market, at: [18.7902, 99.0005], area: Riverside, kind: market, minutes: 55, hours: "07:00-17:00", fee: 0, indoor: true, kids: false, note: "Northern sausage, chilli dips and textiles, with flower stalls by the river." }
  - { name: Wat Chiang Man, wiki: Wat Chiang Man, at: [18.7938, 98.9893], area: Old City, kind: worship, minutes: 30, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, note: "The city's first temple, whose stupa rests on stone elephants." }
  - { name: Tha Phae Gate, wiki: Tha Phae Gate, at: [18.7877, 98.9933], area: Old City, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, note: "The rebuilt east gate on the moat, where festivals gather." }
  - { name: Night Bazaar, wiki: Chiang Mai Night Bazaar, at: [18.7853, 99.0003], area: Riverside, kind: market, minutes: 75, hours: "18:00-23:00", fee: 0, indoor: false, kids: true, best: evening, note: "Souvenir stalls and food courts along Chang Khlan Road." }
  - { name: Wat Sri Suphan, at: [18.7787, 98.9835], area: Wua Lai, kind: worship, minutes: 35, hours: "07:00-18:00", fee: 50, indoor: false, kids: false, note: "A hall clad in beaten silver and aluminium; women may not enter the hall itself." }
  - { name: Nimmanhaemin Road, at: [18.799, 98.968], area: Nimman, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Side lanes of local coffee, ceramics and design shops." }
  - { name: Wat Suan Dok, wiki: Wat Suan Dok, at: [18.7882, 98.9677], area: Suthep, kind: worship, minutes: 35, hours: "06:00-18:00", indoor: false, kids: false, best: sunset, note: "White royal tombs around a gilded stupa." }
  - { name: Lanna Folklife Museum, at: [18.7903, 98.9884], area: Old City, kind: museum, minutes: 50, hours: "08:30-16:30", closed: [mon, tue], fee: 90, indoor: true, kids: false, note: "Explains the murals, textiles and offerings you will see in temples." }
  - { name: Wat Lok Moli, wiki: Wat Lok Moli, at: [18.7962, 98.9826], area: Old City, kind: worship, minutes: 25, hours: "07:00-17:00", fee: 0, indoor: false, kids: false, note: "A dark timber hall before a tall, bare brick stupa." }
  - { name: Wiang Kum Kam, wiki: Wiang Kum Kam, at: [18.7541, 98.9956], area: Wiang Kum Kam, kind: ruins, minutes: 90, hours: "08:00-17:00", indoor: false, kids: false, note: "Scattered temples of a flood-buried capital, best seen by bicycle." }
  - { name: Saturday Walking Street, at: [18.7795, 98.986], area: Wua Lai, kind: market, minutes: 90, hours: "17:00-22:00", closed: [mon, tue, wed, thu, fri, sun], fee: 0, indoor: false, kids: true, best: evening, note: "Stalls run the length of the silversmiths' road." }
foodAreas:
  - { name: the Old City, at: [18.789, 98.986], note: "Khao soi, herb sausage and garden cafés." }
  - { name: Chang Phueak Gate, at: [18.7958, 98.9855], only: dinner, note: "Evening stalls known for stewed pork leg." }
  - { name: Chiang Mai Gate, at: [18.7812, 98.9885], note: "A morning market and evening grills by the moat." }
  - { name: Nimman, at: [18.799, 98.968], note: "Roast chicken, northern set meals and coffee." }
  - { name: Wat Ket, at: [18.7905, 99.0035], note: "Teak-house restaurants on the river." }
dayTrips:
  - { name: Doi Inthanon, wiki: Doi Inthanon, at: [18.588, 98.487], mode: car, travelMinutes: 120, minutes: 300, fare: 1200, fee: 400, closed: [], note: "Thailand's highest peak, with waterfalls and cloud forest; bring a jacket." }
  - { name: Elephant Nature Park, wiki: Elephant Nature Park, at: [19.215, 98.861], mode: car, travelMinutes: 85, minutes: 270, fare: 0, fee: 2500, closed: [], note: "Rescued elephants seen without riding; the booked visit includes transport." }
  - { name: Bua Tong Sticky Waterfalls, at: [19.069, 99.079], mode: car, travelMinutes: 80, minutes: 180, fare: 700, fee: 0, closed: [], note: "Climb barefoot up limestone cascades that grip like pumice." }
  - { name: Lamphun, wiki: Wat Phra That Hariphunchai, at: [18.5772, 99.008], mode: bus, travelMinutes: 55, minutes: 180, fare: 80, fee: 50, closed: [], note: "A small moated town with one of the north's oldest golden stupas." }
tips:
  - "Smoke from field burning makes the air unhealthy from about February to April."
  - "Flag down a red songthaew, name your stop and confirm the fare, usually 30 baht in town."
  - "Cover shoulders and knees at temples, and women should not touch monks."
  - "Many khao soi shops close by mid-afternoon, so make it lunch."
  - "Choose elephant visits that offer no riding, bathing or shows."
  - "Book months ahead for November's Yi Peng lantern festival."
