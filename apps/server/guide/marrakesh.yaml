name: Marrakesh
aliases: [Marrakech]
country: MA
center: [31.6258, -7.9891]
timeZone: Africa/Casablanca
currency: MAD
airports: [RAK]
hotMonths: [7, 8]
getAround: taxi
base: { name: Medina, at: [31.627, -7.988] }
costs: { lunch: 100, dinner: 200, transitRide: 4, taxiKm: 8, room: 900 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Jemaa el-Fnaa, wiki: Jemaa el-Fnaa, at: [31.6258, -7.9891], area: Medina, kind: square, minutes: 75, fee: 0, indoor: false, kids: true, best: evening, note: "Grills, musicians and storytellers take over at dusk; photos cost a coin." }
  - { name: Bahia Palace, wiki: Bahia Palace, at: [31.6216, -7.9822], area: Kasbah and Mellah, kind: palace, minutes: 75, hours: "09:00-17:00", fee: 100, indoor: false, kids: false, best: morning, note: "A vizier's courtyards of painted cedar and tile; come before the groups." }
  - { name: Majorelle Garden, wiki: Majorelle Garden, at: [31.6415, -8.003], area: Gueliz, kind: garden, minutes: 70, hours: "08:30-17:30", fee: 170, indoor: false, kids: false, best: morning, note: "Cacti round a cobalt-blue studio; timed tickets are sold online." }
  - { name: Ben Youssef Madrasa, wiki: Ben Youssef Madrasa, at: [31.632, -7.9862], area: Northern Medina, kind: landmark, minutes: 50, hours: "09:00-18:00", fee: 50, indoor: false, kids: false, note: "Students' cells look down on a court of carved stucco and tile." }
  - { name: The Souks, at: [31.629, -7.9872], area: Medina, kind: market, minutes: 105, hours: "10:00-19:00", fee: 0, indoor: false, kids: false, note: "Follow Souk Semmarine to the spice square, dyers and metalworkers." }
  - { name: Koutoubia Mosque, wiki: Kutubiyya Mosque, at: [31.6238, -7.9935], area: Medina, kind: worship, minutes: 25, fee: 0, indoor: false, kids: false, best: sunset, note: "See the 12th-century minaret from the gardens; only Muslims may enter." }
  - { name: Saadian Tombs, wiki: Saadian Tombs, at: [31.6173, -7.9886], area: Kasbah and Mellah, kind: landmark, minutes: 45, hours: "09:00-17:00", fee: 100, indoor: false, kids: false, best: morning, note: "Marble burial halls viewed from a doorway, so queues form." }
  - { name: El Badi Palace, wiki: El Badi Palace, at: [31.6183, -7.9858], area: Kasbah and Mellah, kind: ruins, minutes: 60, hours: "09:00-17:00", fee: 100, indoor: false, kids: true, note: "Sunken orange groves and storks on the walls of a stripped palace." }
  - { name: Le Jardin Secret, at: [31.6307, -7.9897], area: Northern Medina, kind: garden, minutes: 50, hours: "09:30-18:00", fee: 100, indoor: false, kids: false, note: "Two restored riad gardens fed by old water channels." }
  - { name: Dar el Bacha, wiki: Dar el Bacha, at: [31.6314, -7.9925], area: Northern Medina, kind: palace, minutes: 55, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "The pasha's tiled residence around an orange court." }
  - { name: Yves Saint Laurent Museum, wiki: Yves Saint Laurent Museum in Marrakesh, at: [31.6427, -8.0033], area: Gueliz, kind: museum, minutes: 55, hours: "10:00-18:00", closed: [wed], indoor: true, kids: false, note: "Couture and sketches in a terracotta building by the Majorelle Garden." }
  - { name: House of Photography, at: [31.632, -7.9843], area: Northern Medina, kind: gallery, minutes: 50, hours: "09:30-19:00", indoor: true, kids: false, note: "Morocco from 1870 to the 1950s, with a roof café." }
  - { name: Mellah, wiki: Mellah of Marrakesh, at: [31.62, -7.9815], area: Kasbah and Mellah, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "The Jewish quarter's spice market and blue-and-white synagogue." }
  - { name: Marrakech Museum, wiki: Marrakech Museum, at: [31.6312, -7.9868], area: Northern Medina, kind: museum, minutes: 40, hours: "09:30-18:00", indoor: true, kids: false, note: "Go for the palace's covered courtyard and huge brass lamp." }
  - { name: Almoravid Qubba, wiki: Almoravid Qubba, at: [31.6315, -7.9872], area: Northern Medina, kind: landmark, minutes: 20, indoor: false, kids: false, note: "A carved dome of the 1100s, left from the city's founding dynasty." }
  - { name: Menara Gardens, wiki: Menara gardens, at: [31.6133, -8.0217], area: Hivernage, kind: garden, minutes: 45, hours: "08:00-17:00", fee: 0, indoor: false, kids: true, note: "An olive grove and reservoir, with snowy peaks behind in winter." }
  - { name: Bab Agnaou, wiki: Bab Agnaou, at: [31.6175, -7.9907], area: Kasbah and Mellah, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, note: "The carved stone gate to the royal quarter." }
foodAreas:
  - { name: Jemaa el-Fnaa, at: [31.6258, -7.9891], only: dinner, note: "Skewers and harira at numbered stalls; check prices first." }
  - { name: Rahba Kedima, at: [31.6287, -7.987], note: "Roof terraces over the spice square." }
  - { name: the Kasbah, at: [31.616, -7.9885], note: "Tagines and grills near the tombs." }
  - { name: Gueliz, at: [31.6355, -8.011], note: "Brasseries and pastry shops in the new town." }
  - { name: Mouassine, at: [31.63, -7.9895], note: "Courtyard restaurants in old riads." }
dayTrips:
  - { name: Imlil, wiki: "Imlil, Marrakesh-Safi", at: [31.136, -7.919], mode: car, travelMinutes: 90, minutes: 300, fare: 350, fee: 0, closed: [], note: "Walk between walnut groves and villages below Mount Toubkal." }
  - { name: Essaouira, wiki: Essaouira, at: [31.513, -9.77], mode: bus, travelMinutes: 180, minutes: 270, fare: 220, fee: 0, closed: [], note: "Atlantic ramparts, a fishing port and grilled sardines." }
  - { name: Ouzoud Falls, wiki: Ouzoud Falls, at: [32.0153, -6.7194], mode: car, travelMinutes: 165, minutes: 210, fare: 350, fee: 0, closed: [], note: "Tiered falls of about 100 m, with wild macaques on the path." }
  - { name: Ourika Valley, at: [31.226, -7.675], mode: car, travelMinutes: 85, minutes: 240, fare: 250, fee: 0, closed: [], note: "Riverside lunches and a scramble to Setti Fatma's cascades." }
tips:
  - "Ask your riad to meet you at the nearest gate, since cars cannot enter most lanes."
  - "Ignore anyone who says that a street is closed, and ask shopkeepers for directions."
  - "Insist on the meter in a petit taxi or agree the fare first."
  - "Keep to the right in the souks to let mopeds pass."
  - "Refuse henna from street sellers, as black henna can burn the skin."
  - "Carry dirhams in small notes, because many stalls and some monuments take no cards."
