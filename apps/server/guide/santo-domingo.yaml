name: Santo Domingo
country: DO
center: [18.473, -69.886]
timeZone: America/Santo_Domingo
currency: DOP
airports: [SDQ]
getAround: taxi
base: { name: Zona Colonial, at: [18.473, -69.886] }
costs: { lunch: 650, dinner: 1400, transitRide: 35, taxiKm: 70, room: 5500 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Cathedral of Santa María la Menor, wiki: Basilica Cathedral of Santa María la Menor, at: [18.4728, -69.884], area: Zona Colonial, kind: worship, minutes: 45, hours: "09:00-16:30", closed: [sun], indoor: true, kids: false, note: "The first cathedral in the Americas; cover shoulders and knees." }
  - { name: Plaza de España, at: [18.4772, -69.8832], area: Zona Colonial, kind: square, minutes: 40, fee: 0, indoor: false, kids: false, best: sunset, note: "A broad riverside square before the arcaded palace of Diego Columbus." }
  - { name: Los Tres Ojos, wiki: The Three Eyes National Park, at: [18.48, -69.843], area: Santo Domingo Este, kind: nature, minutes: 80, hours: "09:00-17:00", fee: 200, indoor: false, kids: true, best: morning, note: "Steps descend to blue cave lakes; a hand-pulled raft reaches the last." }
  - { name: Fortaleza Ozama, wiki: Ozama Fortress, at: [18.4732, -69.8817], area: Zona Colonial, kind: castle, minutes: 45, hours: "09:00-17:00", closed: [mon], indoor: false, kids: true, note: "Climb the keep, begun in 1502, for the view of the river mouth." }
  - { name: Calle Las Damas, at: [18.4745, -69.8826], area: Zona Colonial, kind: street, minutes: 30, fee: 0, indoor: false, kids: false, note: "The city's first paved street, lined with conquistadors' houses." }
  - { name: Parque Colón, wiki: "Columbus Park (Santo Domingo)", at: [18.4735, -69.884], area: Zona Colonial, kind: square, minutes: 20, fee: 0, indoor: false, kids: true, note: "Shade trees, pigeons and café tables beside the cathedral." }
  - { name: National Pantheon, wiki: National Pantheon of the Dominican Republic, at: [18.4751, -69.8831], area: Zona Colonial, kind: landmark, minutes: 20, hours: "09:00-17:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "A Jesuit church turned mausoleum, with an honour guard." }
  - { name: Museo de las Atarazanas Reales, at: [18.4787, -69.8825], area: Zona Colonial, kind: museum, minutes: 60, hours: "10:00-17:00", closed: [mon], indoor: true, kids: true, note: "Coins, cannon and cargo raised from colonial shipwrecks." }
  - { name: Calle El Conde, wiki: Calle El Conde, at: [18.4723, -69.8875], area: Zona Colonial, kind: street, minutes: 35, fee: 0, indoor: false, kids: false, note: "A pedestrian shopping street from the cathedral to the old gate." }
  - { name: Altar de la Patria, wiki: Altar de la Patria, at: [18.4712, -69.8922], area: Zona Colonial, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "The founders' marble tomb, behind the gate where independence was declared." }
  - { name: Columbus Lighthouse, wiki: Columbus Lighthouse, at: [18.4786, -69.8682], area: Santo Domingo Este, kind: landmark, minutes: 50, hours: "09:00-17:00", closed: [mon], indoor: true, kids: false, note: "A huge concrete cross that claims to hold Columbus's remains." }
  - { name: National Botanical Garden, wiki: Dr. Rafael Ma. Moscoso National Botanical Garden, at: [18.4945, -69.953], area: Los Jardines, kind: garden, minutes: 120, hours: "09:00-17:00", indoor: false, kids: true, best: morning, note: "A road train tours palms, orchids and a Japanese garden." }
  - { name: Museum of the Dominican Resistance, wiki: Memorial Museum of Dominican Resistance, at: [18.4715, -69.888], area: Zona Colonial, kind: museum, minutes: 70, hours: "10:00-17:00", closed: [sun, mon], indoor: true, kids: false, note: "The Trujillo dictatorship and those who fought it, including the Mirabal sisters." }
  - { name: Malecón, at: [18.464, -69.895], area: Gazcue, kind: street, minutes: 45, fee: 0, indoor: false, kids: false, best: sunset, note: "A seafront walk past the obelisk; go before dark." }
  - { name: Museo de Arte Moderno, at: [18.4708, -69.909], area: Gazcue, kind: gallery, minutes: 60, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Dominican painting and sculpture in the Plaza de la Cultura." }
  - { name: Mercado Modelo, at: [18.4755, -69.8905], area: Zona Colonial, kind: market, minutes: 35, hours: "09:00-17:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "Paintings, drums and mamajuana bottles; haggle and go by day." }
foodAreas:
  - { name: the Zona Colonial, at: [18.473, -69.8855], note: "Courtyard restaurants serving mofongo and sancocho." }
  - { name: Plaza de España, at: [18.4775, -69.8838], only: dinner, note: "Terraces facing the floodlit palace." }
  - { name: Gazcue, at: [18.467, -69.901], note: "Plain dining rooms for rice, beans and stewed meat." }
  - { name: Piantini, at: [18.473, -69.936], note: "The modern city's steak and tasting menus." }
  - { name: Barrio Chino, at: [18.4785, -69.889], only: lunch, note: "Dim sum and Chinese-Dominican fried chicken." }
dayTrips:
  - { name: Saona Island, wiki: Saona Island, at: [18.155, -68.7], mode: bus, travelMinutes: 120, minutes: 360, fare: 4500, fee: 0, closed: [], note: "Boats from Bayahibe to sandbars and palm beaches, sold as a full-day trip." }
  - { name: Boca Chica, wiki: Boca Chica, at: [18.448, -69.606], mode: bus, travelMinutes: 55, minutes: 240, fare: 300, fee: 0, closed: [], note: "A shallow reef lagoon with fried fish stalls; loud on Sundays." }
  - { name: Altos de Chavón, wiki: Altos de Chavón, at: [18.4213, -68.8917], mode: car, travelMinutes: 105, minutes: 180, fare: 2500, closed: [], note: "A stone artists' village built in the 1970s high above a river." }
tips:
  - "Fill in the free official e-ticket before both arrival and departure."
  - "Use a ride-hailing app, and keep your phone away from passing motorbikes."
  - "Bills add 18% tax and 10% service, and a little more is customary."
  - "Drink bottled water only."
  - "Several colonial monuments are being restored in turn, so check before making a special trip."
  - "Buy amber and larimar from established shops, as street pieces are often plastic."
