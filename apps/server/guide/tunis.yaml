name: Tunis
country: TN
center: [36.8008, 10.18]
timeZone: Africa/Tunis
currency: TND
airports: [TUN]
getAround: taxi
base: { name: Ville Nouvelle, at: [36.7998, 10.181] }
costs: { lunch: 22, dinner: 50, transitRide: 0.8, taxiKm: 1, room: 260 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Bardo Museum, wiki: "Bardo National Museum (Tunis)", at: [36.8094, 10.1345], area: Le Bardo, kind: museum, minutes: 150, hours: "09:30-16:30", closed: [mon], fee: 30, indoor: true, kids: false, note: "Wall-sized Roman mosaics, including Virgil's portrait, in a bey's palace." }
  - { name: Medina Souks, wiki: Medina of Tunis, at: [36.798, 10.1705], area: Medina, kind: market, minutes: 105, hours: "09:00-17:00", closed: [sun], fee: 0, indoor: false, kids: false, note: "Vaulted lanes of perfumers and felt-cap makers, with rooftop views." }
  - { name: Sidi Bou Said, wiki: Sidi Bou Said, at: [36.871, 10.348], area: Sidi Bou Said, kind: neighbourhood, minutes: 105, fee: 0, indoor: false, kids: false, best: sunset, note: "A blue-and-white cliff village; walk on to the lighthouse." }
  - { name: Baths of Antoninus, wiki: Baths of Antoninus, at: [36.8543, 10.335], area: Carthage, kind: ruins, minutes: 60, hours: "08:30-17:00", indoor: false, kids: true, note: "Seaside vaults of Roman Africa's largest baths; the ticket covers Carthage." }
  - { name: Zitouna Mosque, wiki: Al-Zaytuna Mosque, at: [36.7973, 10.1713], area: Medina, kind: worship, minutes: 25, closed: [fri], indoor: false, kids: false, note: "Built with Carthage's columns; non-Muslims see it best from nearby roofs." }
  - { name: Byrsa Hill, wiki: Byrsa, at: [36.8525, 10.3235], area: Carthage, kind: ruins, minutes: 50, hours: "08:30-17:00", ticketWith: Baths of Antoninus, indoor: false, kids: false, note: "Punic house walls and a view of the gulf from the ancient citadel." }
  - { name: Avenue Habib Bourguiba, wiki: Avenue Habib Bourguiba, at: [36.8, 10.184], area: Ville Nouvelle, kind: street, minutes: 40, fee: 0, indoor: false, kids: false, note: "Ficus trees, cafés and an Art Nouveau theatre." }
  - { name: Ennejma Ezzahra, wiki: Ennejma Ezzahra, at: [36.8695, 10.3485], area: Sidi Bou Said, kind: palace, minutes: 55, hours: "09:00-15:00", closed: [sun, mon], indoor: true, kids: false, note: "Baron d'Erlanger's palace of carved stucco and musical instruments." }
  - { name: Punic Ports, wiki: Carthage Punic Ports, at: [36.845, 10.3255], area: Carthage, kind: ruins, minutes: 30, hours: "08:30-17:00", ticketWith: Baths of Antoninus, indoor: false, kids: false, note: "The ring-shaped basin that once hid Carthage's war fleet." }
  - { name: Tophet, wiki: Carthage tophet, at: [36.8412, 10.323], area: Carthage, kind: ruins, minutes: 25, hours: "08:30-17:00", ticketWith: Baths of Antoninus, indoor: false, kids: false, note: "Rows of stelae raised over children's urns." }
  - { name: Roman Villas, at: [36.8575, 10.3315], area: Carthage, kind: ruins, minutes: 40, hours: "08:30-17:00", ticketWith: Baths of Antoninus, indoor: false, kids: false, note: "A terrace house with an aviary mosaic above the sea." }
  - { name: Central Market, at: [36.7975, 10.178], area: Ville Nouvelle, kind: market, minutes: 40, hours: "07:00-14:00", fee: 0, indoor: true, kids: false, best: morning, note: "Dates, harissa, olives and a noisy fish hall." }
  - { name: Bab el Bhar, wiki: Bab el Bhar, at: [36.7992, 10.1756], area: Medina, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, note: "The free-standing gate between the French town and the medina." }
  - { name: Tourbet el Bey, wiki: Tourbet el Bey, at: [36.7937, 10.173], area: Medina, kind: landmark, minutes: 30, hours: "09:30-16:00", closed: [mon], indoor: true, kids: false, note: "The beys' tombs, topped with marble turbans and fezzes." }
  - { name: Cathedral of St Vincent de Paul, wiki: Cathedral of St. Vincent de Paul, at: [36.8, 10.1789], area: Ville Nouvelle, kind: worship, minutes: 20, fee: 0, indoor: true, kids: false, note: "An 1897 blend of Moorish, Gothic and Byzantine styles." }
  - { name: Kasbah Square, at: [36.7975, 10.1665], area: Medina, kind: square, minutes: 20, fee: 0, indoor: false, kids: false, note: "Ministries and a 13th-century minaret at the top of the old town." }
  - { name: La Marsa Corniche, wiki: La Marsa, at: [36.884, 10.334], area: La Marsa, kind: beach, minutes: 70, fee: 0, indoor: false, kids: true, note: "A palm promenade and town beach at the end of the coast railway." }
foodAreas:
  - { name: the Medina, at: [36.7985, 10.17], note: "Lunch counters, and couscous in old mansions by reservation." }
  - { name: the Ville Nouvelle, at: [36.799, 10.1815], note: "Brik, lablabi and fricassé sandwiches." }
  - { name: La Goulette, at: [36.818, 10.306], note: "Grilled fish along Avenue Roosevelt." }
  - { name: Sidi Bou Said, at: [36.8708, 10.347], note: "Sea-view terraces and hot bambalouni doughnuts." }
  - { name: La Marsa, at: [36.882, 10.331], note: "Cafés, pizza and ice cream." }
dayTrips:
  - { name: Dougga, wiki: Dougga, at: [36.4233, 9.2203], mode: car, travelMinutes: 110, minutes: 210, fare: 160, closed: [], note: "A hillside Roman town with its capitol and theatre standing." }
  - { name: El Jem, wiki: Amphitheatre of El Jem, at: [35.2964, 10.7069], mode: car, travelMinutes: 135, minutes: 180, fare: 220, closed: [], note: "A vast amphitheatre where you can walk the cellars." }
  - { name: Kairouan, wiki: Kairouan, at: [35.6814, 10.1039], mode: car, travelMinutes: 130, minutes: 240, fare: 190, closed: [], note: "The ninth-century Great Mosque, open to visitors in the morning." }
  - { name: Hammamet, wiki: "Hammamet, Tunisia", at: [36.395, 10.613], mode: bus, travelMinutes: 70, minutes: 270, fare: 14, fee: 0, closed: [], note: "A small walled medina between two beaches." }
tips:
  - "Dinars cannot be taken out of the country, so keep exchange receipts to change them back."
  - "Check that the taxi meter is running, and expect a higher rate after 21:00."
  - "Carthage's sites are spread over several kilometres, so link them by taxi."
  - "Prices show three decimals, so 5,500 means five and a half dinars."
  - "Most souk shops close on Sunday and most museums on Monday."
  - "Do not photograph the presidential palace beside the Antonine Baths."
