name: Antalya
country: TR
center: [36.886, 30.705]
timeZone: Europe/Istanbul
currency: USD
airports: [AYT]
hotMonths: [7, 8]
getAround: transit
base: { name: Kaleiçi, at: [36.884, 30.706] }
costs: { lunch: 12, dinner: 24, transitRide: 0.9, taxiKm: 1, room: 90 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Kaleiçi, wiki: Kaleiçi, at: [36.884, 30.706], area: Kaleiçi, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: false, note: "Ottoman houses with overhanging bays inside the Roman walls." }
  - { name: Hadrian's Gate, wiki: Hadrian's Gate, at: [36.8853, 30.7086], area: Kaleiçi, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "Three marble arches of AD 130, with cart ruts beneath." }
  - { name: Old Harbour, at: [36.8845, 30.702], area: Kaleiçi, kind: landmark, minutes: 50, fee: 0, indoor: false, kids: true, note: "Take the cliff lift down to the Roman port and its excursion boats." }
  - { name: Perge, wiki: Perga, at: [36.9614, 30.8539], area: Aksu, kind: ruins, minutes: 140, hours: "08:30-17:00", fee: 13, indoor: false, kids: false, best: morning, note: "Colonnaded streets, baths and a stadium, with almost no shade." }
  - { name: Lower Düden Falls, at: [36.851, 30.7833], area: Lara, kind: nature, minutes: 40, fee: 0, indoor: false, kids: true, note: "A river drops 40 metres straight into the sea beside a park." }
  - { name: Konyaaltı Beach, wiki: Konyaaltı Beach, at: [36.875, 30.66], area: Konyaaltı, kind: beach, minutes: 160, fee: 0, indoor: false, kids: true, months: [4, 5, 6, 7, 8, 9, 10, 11], note: "Long pebble beach with a park behind and mountains ahead." }
  - { name: Yivli Minaret, wiki: Yivliminare Mosque, at: [36.8866, 30.7044], area: Kaleiçi, kind: worship, minutes: 25, fee: 0, indoor: false, kids: false, note: "The fluted Seljuk minaret stands by a six-domed prayer hall." }
  - { name: Karaalioğlu Park, wiki: Karaalioğlu Park, at: [36.8795, 30.7065], area: Kaleiçi, kind: park, minutes: 40, fee: 0, indoor: false, kids: true, best: sunset, note: "Clifftop terraces by the Roman Hıdırlık Tower." }
  - { name: Upper Düden Falls, at: [36.9645, 30.7268], area: Kepez, kind: nature, minutes: 60, hours: "09:00-17:00", indoor: false, kids: true, note: "Walk through a cave behind the falling water." }
  - { name: Kurşunlu Waterfall, wiki: Kurşunlu Waterfall Nature Park, at: [37.003, 30.821], area: Aksu, kind: nature, minutes: 80, hours: "09:00-17:00", indoor: false, kids: true, note: "Shaded paths link green pools with turtles." }
  - { name: Antalya Aquarium, wiki: Antalya Aquarium, at: [36.8793, 30.6606], area: Konyaaltı, kind: aquarium, minutes: 100, hours: "10:00-18:00", indoor: true, kids: true, note: "A 131-metre tunnel runs past sharks and a sunken plane." }
  - { name: Lara Beach, at: [36.85, 30.85], area: Lara, kind: beach, minutes: 160, fee: 0, indoor: false, kids: true, months: [5, 6, 7, 8, 9, 10], note: "The city's sandy beach, with public stretches between clubs." }
  - { name: Şehzade Korkut Mosque, wiki: Kesik Minare, at: [36.8826, 30.7056], area: Kaleiçi, kind: worship, minutes: 20, fee: 0, indoor: true, kids: false, note: "A Byzantine church turned mosque, rebuilt after a century in ruins." }
  - { name: Mermerli Beach, at: [36.8832, 30.7028], area: Kaleiçi, kind: beach, minutes: 100, indoor: false, kids: false, months: [5, 6, 7, 8, 9, 10], note: "A tiny paid cove under the old town, entered through a restaurant." }
  - { name: Toy Museum, wiki: Antalya Toy Museum, at: [36.8853, 30.7025], area: Kaleiçi, kind: museum, minutes: 35, closed: [mon], indoor: true, kids: true, note: "Tin cars and dolls' houses in a harbour warehouse." }
  - { name: Ethnography Museum, at: [36.8828, 30.7038], area: Kaleiçi, kind: museum, minutes: 35, hours: "08:30-17:00", indoor: true, kids: false, note: "Ottoman mansions showing Yörük weaving and household life." }
foodAreas:
  - { name: Kaleiçi, at: [36.884, 30.706], note: "Meze and fish in garden courtyards." }
  - { name: the bazaar quarter, at: [36.889, 30.706], note: "Köfte with tahini bean salad." }
  - { name: Konyaaltı, at: [36.876, 30.661], note: "Long breakfasts by the beach park." }
  - { name: Lara, at: [36.852, 30.775], note: "Clifftop fish restaurants." }
  - { name: Aksu, at: [36.947, 30.846], only: lunch, note: "Roadside köfte and piyaz houses near Perge." }
dayTrips:
  - { name: Aspendos, wiki: Aspendos, at: [36.939, 31.172], mode: car, travelMinutes: 50, minutes: 150, fare: 20, fee: 17, closed: [], note: "A Roman theatre with its stage wall complete." }
  - { name: Termessos, wiki: Termessos, at: [36.9825, 30.4645], mode: car, travelMinutes: 50, minutes: 210, fare: 15, fee: 4, closed: [], note: "Mountain ruins with a theatre on a precipice; wear boots." }
  - { name: Side, wiki: "Side, Turkey", at: [36.7667, 31.3889], mode: bus, travelMinutes: 90, minutes: 270, fare: 12, closed: [], note: "Apollo's columns on the shore of a town built among ruins." }
  - { name: Phaselis, wiki: Phaselis, at: [36.525, 30.552], mode: bus, travelMinutes: 75, minutes: 240, fare: 8, fee: 11, closed: [], note: "Swim in three ancient harbours under pines." }
tips:
  - "The Antray tram links the airport, the old town and the bus station."
  - "July and August often pass 38 °C, so see ruins at opening time."
  - "The archaeological museum is closed for rebuilding."
  - "Pay in lira, as euro prices use poor rates."
  - "Agree the length and price of a boat trip before boarding."
  - "The sea stays warm enough to swim into November."
