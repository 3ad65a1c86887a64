name: Lima
country: PE
center: [-12.0464, -77.0428]
timeZone: America/Lima
currency: PEN
airports: [LIM]
getAround: taxi
base: { name: Miraflores, at: [-12.1215, -77.03] }
costs: { lunch: 50, dinner: 90, transitRide: 3.2, taxiKm: 3, room: 320 }
meals: { lunch: "13:30", dinner: "20:00" }
sights:
  - { name: Larco Museum, wiki: Larco Museum, at: [-12.0725, -77.0708], area: Pueblo Libre, kind: museum, minutes: 120, hours: "09:00-19:00", indoor: true, kids: false, note: "Moche portrait pots, gold and open storerooms in a flower-hung mansion." }
  - { name: Plaza Mayor, wiki: "Plaza Mayor, Lima", at: [-12.046, -77.0305], area: Centro Histórico, kind: square, minutes: 35, fee: 0, indoor: false, kids: true, note: "Carved balconies and the Government Palace around a 1651 fountain." }
  - { name: San Francisco Catacombs, wiki: "Basilica and Convent of San Francisco, Lima", at: [-12.0454, -77.0273], area: Centro Histórico, kind: worship, minutes: 70, hours: "09:00-18:00", indoor: true, kids: false, note: "Guided tours pass an old library and crypts of sorted bones." }
  - { name: Miraflores Malecón, at: [-12.127, -77.0365], area: Miraflores, kind: park, minutes: 75, fee: 0, indoor: false, kids: true, best: sunset, note: "Clifftop gardens from the Parque del Amor to the lighthouse, under paragliders." }
  - { name: Huaca Pucllana, wiki: Huaca Pucllana, at: [-12.111, -77.0335], area: Miraflores, kind: ruins, minutes: 75, hours: "09:00-17:00", closed: [tue], indoor: false, kids: true, note: "An adobe pyramid some 1,500 years old, climbed with a guide." }
  - { name: Barranco and the Bridge of Sighs, wiki: "Bridge of Sighs (Lima)", at: [-12.149, -77.0225], area: Barranco, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: false, note: "Murals and old summer houses along a ravine to the sea." }
  - { name: Lima Cathedral, wiki: Metropolitan Cathedral of Lima, at: [-12.0465, -77.0297], area: Centro Histórico, kind: worship, minutes: 45, hours: "10:00-17:00", closed: [sun], indoor: true, kids: false, note: "Pizarro's mosaic tomb and finely carved choir stalls." }
  - { name: Magic Water Circuit, wiki: Park of the Reserve, at: [-12.0705, -77.0335], area: Santa Beatriz, kind: park, minutes: 80, hours: "15:00-22:00", indoor: false, kids: true, best: evening, note: "Thirteen lit fountains, some to run through; bring dry clothes for children." }
  - { name: Lima Art Museum, wiki: Lima Art Museum, at: [-12.0604, -77.037], area: Santa Beatriz, kind: gallery, minutes: 90, hours: "10:30-18:00", closed: [mon], indoor: true, kids: false, note: "Three thousand years of Peruvian art on one floor of an exhibition palace." }
  - { name: Santo Domingo Convent, wiki: "Basilica and Convent of Santo Domingo, Lima", at: [-12.044, -77.032], area: Centro Histórico, kind: worship, minutes: 50, hours: "09:30-17:00", indoor: true, kids: false, note: "Seville-tiled cloisters, saints' tombs and a bell tower to climb." }
  - { name: Parque Kennedy, wiki: Miraflores Central Park, at: [-12.1215, -77.0303], area: Miraflores, kind: park, minutes: 25, fee: 0, indoor: false, kids: true, note: "Resident cats and carts selling hot picarones." }
  - { name: Plaza San Martín, wiki: "Plaza San Martín, Lima", at: [-12.0517, -77.0346], area: Centro Histórico, kind: square, minutes: 25, fee: 0, indoor: false, kids: false, note: "White 1920s façades at the end of pedestrian Jirón de la Unión." }
  - { name: Museo Pedro de Osma, at: [-12.155, -77.023], area: Barranco, kind: gallery, minutes: 60, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Cusco-school paintings and silver in a white mansion." }
  - { name: Surquillo Market, at: [-12.118, -77.0255], area: Miraflores, kind: market, minutes: 45, hours: "08:00-16:00", fee: 0, indoor: true, kids: false, best: morning, note: "Amazon fruit, native potatoes and ceviche counters." }
  - { name: Place of Memory, wiki: "Place of Memory, Tolerance and Social Inclusion", at: [-12.11, -77.0537], area: Miraflores, kind: museum, minutes: 75, hours: "10:00-17:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Testimony from the internal conflict of 1980 to 2000." }
  - { name: Bosque El Olivar, at: [-12.101, -77.035], area: San Isidro, kind: park, minutes: 40, fee: 0, indoor: false, kids: true, note: "A grove of olive trees first planted in colonial times." }
foodAreas:
  - { name: Miraflores, at: [-12.121, -77.031], note: "Pork sandwiches, rotisserie chicken and Nikkei cooking." }
  - { name: Avenida La Mar, at: [-12.113, -77.045], only: lunch, note: "The street of cevicherías." }
  - { name: Barranco, at: [-12.149, -77.021], note: "Anticuchos, taverns and pisco bars." }
  - { name: Barrio Chino, at: [-12.051, -77.0255], only: lunch, note: "Chinese-Peruvian chifa on Calle Capón." }
  - { name: Pueblo Libre, at: [-12.0775, -77.0635], note: "Old taverns near the Larco Museum." }
  - { name: the Centro Histórico, at: [-12.045, -77.031], only: lunch, note: "Set lunches and ham sandwiches behind the plaza." }
dayTrips:
  - { name: Pachacamac, wiki: Pachacamac, at: [-12.2567, -76.9003], mode: car, travelMinutes: 55, minutes: 180, fare: 70, fee: 15, closed: [mon], note: "A desert oracle city with an Inca sun temple above the sea." }
  - { name: Caral, wiki: Caral, at: [-10.8936, -77.5203], mode: car, travelMinutes: 210, minutes: 150, fare: 300, fee: 11, closed: [], note: "Pyramids about 5,000 years old, seen with a site guide." }
  - { name: Paracas and the Ballestas Islands, wiki: "Paracas (municipality)", at: [-13.833, -76.25], mode: bus, travelMinutes: 220, minutes: 240, fare: 130, fee: 80, closed: [], note: "Morning boats to sea lions and penguins; it means leaving before dawn." }
tips:
  - "Eat ceviche at lunch, as most cevicherías close by late afternoon."
  - "Use an app or an official airport desk for taxis, and keep bags off the seats."
  - "Allow at least an hour to the airport, and more at rush hour."
  - "The coast is grey and damp from May to November, though it hardly rains."
  - "The best-known tasting menus book out months ahead."
  - "Police close the Plaza Mayor at short notice during protests."
