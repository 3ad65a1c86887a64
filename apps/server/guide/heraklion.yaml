name: Heraklion
aliases: [Iraklio, Iraklion]
country: GR
center: [35.339, 25.133]
timeZone: Europe/Athens
currency: EUR
airports: [HER]
getAround: transit
base: { name: Old Town, at: [35.3392, 25.1332] }
costs: { lunch: 15, dinner: 26, transitRide: 1.3, taxiKm: 1.1, room: 110 }
meals: { lunch: "14:00", dinner: "21:00" }
sights:
  - { name: Knossos, wiki: Knossos, at: [35.298, 25.1632], area: Knossos, kind: ruins, minutes: 130, hours: "08:30-17:00", fee: 20, indoor: false, kids: true, best: morning, note: "The Minoan palace's throne room and storerooms, partly rebuilt by Evans." }
  - { name: Archaeological Museum, wiki: Heraklion Archaeological Museum, at: [35.3392, 25.1374], area: Old Town, kind: museum, minutes: 130, fee: 20, indoor: true, kids: false, note: "The bull-leaping fresco, snake goddesses and Phaistos Disc; may open late midweek." }
  - { name: Koules Fortress, wiki: Koules Fortress, at: [35.3446, 25.1369], area: Harbour, kind: castle, minutes: 45, hours: "08:30-15:30", closed: [tue], fee: 10, indoor: false, kids: true, note: "Venetian sea fort with shipwreck finds and a roof walk." }
  - { name: Lions Square, at: [35.3391, 25.1332], area: Old Town, kind: square, minutes: 25, fee: 0, indoor: false, kids: true, note: "Eat bougatsa beside Morosini's fountain of 1628." }
  - { name: Historical Museum of Crete, wiki: Historical Museum of Crete, at: [35.3419, 25.1308], area: Harbour, kind: museum, minutes: 80, hours: "10:00-15:30", closed: [sun], indoor: true, kids: false, note: "The island's only two El Grecos and a model of the Venetian city." }
  - { name: Agios Minas Cathedral, wiki: Agios Minas Cathedral, at: [35.3377, 25.1309], area: Old Town, kind: worship, minutes: 25, fee: 0, indoor: true, kids: false, note: "Fully painted domes, with the tiny older church alongside." }
  - { name: "1866 Street Market", at: [35.3375, 25.1338], area: Old Town, kind: market, minutes: 35, hours: "09:00-14:00", closed: [sun], fee: 0, indoor: false, kids: false, best: morning, note: "Thyme honey, cheese and mountain herbs among the souvenirs." }
  - { name: Venetian Loggia, at: [35.3398, 25.134], area: Old Town, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, note: "The nobles' arcaded club now serves as the town hall." }
  - { name: Agios Titos, at: [35.3402, 25.1347], area: Old Town, kind: worship, minutes: 20, fee: 0, indoor: true, kids: false, note: "A former mosque holding the skull of Crete's first bishop." }
  - { name: Martinengo Bastion, at: [35.3327, 25.1303], area: Old Town, kind: viewpoint, minutes: 45, fee: 0, indoor: false, kids: false, best: sunset, note: "Walk the Venetian walls to Kazantzakis's plain grave." }
  - { name: Natural History Museum of Crete, wiki: Natural History Museum of Crete, at: [35.342, 25.1265], area: Harbour, kind: museum, minutes: 80, hours: "10:00-15:00", indoor: true, kids: true, note: "An earthquake simulator and a giant prehistoric elephant." }
  - { name: Venetian Harbour, at: [35.343, 25.136], area: Harbour, kind: landmark, minutes: 40, fee: 0, indoor: false, kids: true, best: sunset, note: "Fishing boats, vaulted shipyards and a long breakwater walk." }
  - { name: Cretaquarium, wiki: Cretaquarium, at: [35.3325, 25.2825], area: Gournes, kind: aquarium, minutes: 90, hours: "09:30-16:00", indoor: true, kids: true, note: "Mediterranean sharks, turtles and jellyfish." }
  - { name: Ammoudara Beach, at: [35.338, 25.08], area: Ammoudara, kind: beach, minutes: 160, fee: 0, indoor: false, kids: true, months: [5, 6, 7, 8, 9, 10], note: "Kilometres of sand on a city bus route; often breezy." }
  - { name: St Catherine's Museum, at: [35.3381, 25.1312], area: Old Town, kind: museum, minutes: 35, indoor: true, kids: false, note: "Icons by Damaskinos in a monastery church." }
  - { name: Archanes, wiki: Archanes, at: [35.237, 25.16], area: Archanes, kind: neighbourhood, minutes: 110, fee: 0, indoor: false, kids: false, note: "Wine village of restored mansions below Mount Juktas." }
foodAreas:
  - { name: the Lions Square area, at: [35.3392, 25.133], note: "Bougatsa, gyros and coffee." }
  - { name: the harbour front, at: [35.3425, 25.133], note: "Grilled octopus and ouzo." }
  - { name: Lakkos, at: [35.336, 25.129], note: "Meze and raki in a mural-painted quarter." }
  - { name: Archanes, at: [35.237, 25.16], note: "Village tavernas with local wine." }
  - { name: Ammoudara, at: [35.336, 25.082], note: "Fish tavernas behind the beach." }
dayTrips:
  - { name: Spinalonga, wiki: Spinalonga, at: [35.2975, 25.7381], mode: car, travelMinutes: 80, minutes: 210, fare: 35, fee: 20, closed: [], note: "Fortress and former leper colony, by boat from Plaka from April to October." }
  - { name: Phaistos and Matala, wiki: Phaistos, at: [35.0513, 24.8142], mode: car, travelMinutes: 65, minutes: 300, fare: 25, fee: 15, closed: [], note: "An unrestored Minoan palace, then a beach under cave-cut cliffs." }
  - { name: Rethymno, wiki: Rethymno, at: [35.369, 24.474], mode: bus, travelMinutes: 90, minutes: 300, fare: 19, fee: 5, closed: [], note: "Venetian lanes, minarets and a great seaside fortress." }
tips:
  - "Book a timed Knossos ticket for early morning or, in summer, late afternoon."
  - "City bus 2 runs to Knossos."
  - "Tavernas bring raki and a sweet free at the end of a meal."
  - "Slower drivers use the hard shoulder to let others pass."
  - "Heed red flags when the north wind raises waves."
  - "Chania and the western beaches are too far for a relaxed day trip."
