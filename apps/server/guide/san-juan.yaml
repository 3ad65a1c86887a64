name: San Juan
country: PR
center: [18.4655, -66.1057]
timeZone: America/Puerto_Rico
currency: USD
airports: [SJU]
getAround: taxi
base: { name: Old San Juan, at: [18.4655, -66.116] }
costs: { lunch: 20, dinner: 42, transitRide: 0.75, taxiKm: 2, room: 230 }
meals: { lunch: "12:30", dinner: "19:30" }
sights:
  - { name: El Morro, wiki: Castillo San Felipe del Morro, at: [18.471, -66.124], area: Old San Juan, kind: castle, minutes: 105, hours: "09:30-16:30", fee: 10, indoor: false, kids: true, best: morning, note: "Six levels of ramparts above the sea, behind a lawn full of kites." }
  - { name: Castillo San Cristóbal, wiki: "Castillo San Cristóbal (San Juan)", at: [18.4673, -66.111], area: Old San Juan, kind: castle, minutes: 80, hours: "09:30-16:30", ticketWith: El Morro, indoor: false, kids: true, note: "Tunnels and a dungeon with ships drawn on its walls." }
  - { name: Paseo de la Princesa, wiki: Paseo de la Princesa, at: [18.4632, -66.118], area: Old San Juan, kind: street, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "Follow the foot of the walls to the red San Juan Gate." }
  - { name: San Juan Cathedral, at: [18.4658, -66.1179], area: Old San Juan, kind: worship, minutes: 20, fee: 0, indoor: true, kids: false, note: "Gothic vaults from the 1500s and the tomb of Ponce de León." }
  - { name: Calle del Cristo, at: [18.4645, -66.1178], area: Old San Juan, kind: street, minutes: 40, fee: 0, indoor: false, kids: false, note: "Blue cobbles and craft shops, ending at a chapel on the city wall." }
  - { name: Museo de Arte de Puerto Rico, wiki: Museo de Arte de Puerto Rico, at: [18.4482, -66.0662], area: Santurce, kind: gallery, minutes: 100, hours: "12:00-17:00", closed: [mon, tue, wed], indoor: true, kids: false, note: "Island painting from Campeche and Oller onwards, with a sculpture garden." }
  - { name: Condado Beach, at: [18.459, -66.073], area: Condado, kind: beach, minutes: 75, fee: 0, indoor: false, kids: false, note: "Good for sun and walking, but the rip currents make swimming dangerous." }
  - { name: Casa Blanca, wiki: "Casa Blanca (San Juan)", at: [18.4672, -66.1198], area: Old San Juan, kind: museum, minutes: 45, closed: [mon, tue], indoor: false, kids: false, note: "The Ponce de León family's house of the 1520s, with fountain gardens." }
  - { name: Escambrón Beach, at: [18.467, -66.09], area: Puerta de Tierra, kind: beach, minutes: 105, fee: 0, indoor: false, kids: true, note: "A reef-sheltered cove for swimming and easy snorkelling." }
  - { name: La Placita de Santurce, at: [18.452, -66.0705], area: Santurce, kind: square, minutes: 90, fee: 0, indoor: false, kids: false, best: evening, note: "A produce market by day and a street party from Thursday night." }
  - { name: Museo de las Américas, at: [18.4683, -66.12], area: Old San Juan, kind: museum, minutes: 60, closed: [mon, tue], indoor: true, kids: false, note: "Folk art and African and Indigenous heritage in the Ballajá barracks." }
  - { name: San José Church, wiki: San José Church, at: [18.468, -66.1184], area: Old San Juan, kind: worship, minutes: 20, indoor: true, kids: false, note: "A restored Spanish Gothic church begun in 1532." }
  - { name: Casa Bacardí, at: [18.46, -66.142], area: Cataño, kind: landmark, minutes: 105, indoor: true, kids: false, note: "Booked rum tours across the bay; take the Cataño ferry and a short taxi." }
  - { name: Isla Verde Beach, at: [18.444, -66.018], area: Isla Verde, kind: beach, minutes: 120, fee: 0, indoor: false, kids: true, note: "A long, palm-backed strand with gentler surf than Condado." }
  - { name: Calle Cerra, at: [18.453, -66.08], area: Santurce, kind: street, minutes: 40, fee: 0, indoor: false, kids: false, note: "Building-high murals from the Santurce es Ley festival." }
  - { name: Piñones, wiki: Piñones State Forest, at: [18.445, -65.97], area: Piñones, kind: nature, minutes: 120, fee: 0, indoor: false, kids: true, note: "A cycle boardwalk through mangroves and dunes, with fritter shacks." }
foodAreas:
  - { name: Old San Juan, at: [18.4655, -66.114], note: "Mofongo and rum cocktails around Calle Fortaleza." }
  - { name: La Placita, at: [18.452, -66.0705], note: "Creole cooking and seafood around the market." }
  - { name: Calle Loíza, at: [18.452, -66.058], note: "Brunch, tacos and small bars." }
  - { name: Condado, at: [18.457, -66.073], note: "Terraces along Ashford Avenue." }
  - { name: Piñones, at: [18.457, -65.985], only: lunch, note: "Alcapurrias and cod fritters cooked over wood." }
dayTrips:
  - { name: El Yunque, wiki: El Yunque National Forest, at: [18.31, -65.79], mode: car, travelMinutes: 55, minutes: 270, fare: 25, fee: 0, closed: [], note: "Rainforest trails and waterfalls; check access rules and avoid rivers in rain." }
  - { name: Ponce, wiki: "Ponce, Puerto Rico", at: [18.0119, -66.614], mode: car, travelMinutes: 90, minutes: 270, fare: 35, fee: 0, closed: [], note: "A southern city of ornate houses and a red-and-black firehouse." }
  - { name: Luquillo, wiki: "Luquillo, Puerto Rico", at: [18.383, -65.73], mode: car, travelMinutes: 50, minutes: 240, fare: 22, fee: 0, closed: [], note: "A calm crescent beach beside a long row of food kiosks." }
tips:
  - "Flights from the US mainland are domestic, and the currency is the US dollar."
  - "One ticket covers both forts, so keep the receipt."
  - "Leave the car outside Old San Juan, where streets are narrow and parking is scarce."
  - "The old city is quietest on days with no cruise ships."
  - "Road distances are in kilometres but speed limits are in miles per hour."
  - "Book bioluminescent bay trips for nights near the new moon."
