name: Naples
aliases: [Napoli]
country: IT
center: [40.845, 14.253]
timeZone: Europe/Rome
currency: EUR
airports: [NAP]
getAround: transit
base: { name: Toledo, at: [40.843, 14.249] }
costs: { lunch: 13, dinner: 28, transitRide: 1.5, taxiKm: 1.3, room: 125 }
meals: { lunch: "13:30", dinner: "20:30" }
sights:
  - { name: National Archaeological Museum, wiki: "National Archaeological Museum, Naples", at: [40.8534, 14.2505], area: Centro Storico, kind: museum, minutes: 150, hours: "09:00-19:30", closed: [tue], fee: 20, indoor: true, kids: false, note: "Pompeii's best frescoes and mosaics, and the Farnese marbles." }
  - { name: Sansevero Chapel, wiki: Cappella Sansevero, at: [40.8493, 14.2549], area: Centro Storico, kind: museum, minutes: 40, hours: "09:00-19:00", closed: [tue], fee: 12, indoor: true, kids: false, note: "The Veiled Christ, cut from one block; book well ahead." }
  - { name: Spaccanapoli, wiki: "Spaccanapoli (street)", at: [40.8485, 14.255], area: Centro Storico, kind: street, minutes: 55, fee: 0, indoor: false, kids: false, note: "A dead-straight Greek street of shrines, palaces and pastry shops." }
  - { name: Naples Underground, at: [40.851, 14.2568], area: Centro Storico, kind: ruins, minutes: 100, hours: "10:00-18:00", fee: 15, indoor: true, kids: true, note: "Guided descent into Greek cisterns and wartime shelters; one passage is very tight." }
  - { name: Castel Sant'Elmo, wiki: Castel Sant'Elmo, at: [40.8439, 14.239], area: Vomero, kind: castle, minutes: 60, hours: "08:30-18:30", fee: 5, indoor: false, kids: true, best: sunset, note: "Ride the funicular to ramparts facing Vesuvius and the bay." }
  - { name: Naples Cathedral, wiki: Naples Cathedral, at: [40.8525, 14.2597], area: Centro Storico, kind: worship, minutes: 40, fee: 0, indoor: true, kids: false, note: "San Gennaro's silver-filled chapel and a fourth-century baptistery." }
  - { name: Piazza del Plebiscito, wiki: Piazza del Plebiscito, at: [40.8358, 14.2486], area: Toledo, kind: square, minutes: 20, fee: 0, indoor: false, kids: true, note: "A curved colonnade faces the statues of eight kings." }
  - { name: Santa Chiara Cloister, wiki: "Santa Chiara, Naples", at: [40.8465, 14.253], area: Centro Storico, kind: worship, minutes: 45, hours: "10:00-14:00", fee: 7, indoor: false, kids: false, note: "Majolica pillars and benches painted with country scenes." }
  - { name: Catacombs of San Gennaro, wiki: Catacombs of San Gennaro, at: [40.865, 14.2472], area: Sanità, kind: ruins, minutes: 70, hours: "10:00-17:00", closed: [wed], fee: 13, indoor: true, kids: false, note: "Young local guides lead you through lofty frescoed burial halls." }
  - { name: Royal Palace, wiki: Royal Palace of Naples, at: [40.8362, 14.2496], area: Toledo, kind: palace, minutes: 80, hours: "09:00-20:00", closed: [wed], fee: 15, indoor: true, kids: false, note: "The Bourbons' marble staircase, court theatre and throne room." }
  - { name: Capodimonte Museum, wiki: Museo di Capodimonte, at: [40.867, 14.2505], area: Sanità, kind: gallery, minutes: 130, hours: "08:30-19:30", closed: [wed], fee: 15, indoor: true, kids: false, note: "Titian and the Farnese paintings, in a palace with a free park." }
  - { name: Spanish Quarter, wiki: Quartieri Spagnoli, at: [40.8415, 14.2465], area: Toledo, kind: neighbourhood, minutes: 50, fee: 0, indoor: false, kids: false, note: "Steep, laundry-hung lanes leading to the Maradona mural." }
  - { name: Lungomare, wiki: Castel dell'Ovo, at: [40.8295, 14.2477], area: Santa Lucia, kind: street, minutes: 55, fee: 0, indoor: false, kids: true, best: sunset, note: "Seafront walk to the fishing harbour under Castel dell'Ovo." }
  - { name: Certosa di San Martino, wiki: Certosa di San Martino, at: [40.8433, 14.2411], area: Vomero, kind: museum, minutes: 85, hours: "08:30-17:00", closed: [wed], indoor: true, kids: false, note: "Baroque monastery with a huge nativity scene and terraced gardens." }
  - { name: San Gregorio Armeno, wiki: San Gregorio Armeno, at: [40.8501, 14.2578], area: Centro Storico, kind: street, minutes: 25, fee: 0, indoor: false, kids: true, note: "Workshops carve crib figures, and footballers, all year." }
  - { name: Teatro di San Carlo, wiki: Teatro di San Carlo, at: [40.8375, 14.2496], area: Toledo, kind: theatre, minutes: 45, indoor: true, kids: false, note: "Tour the red and gold opera house of 1737, opposite the Galleria Umberto." }
  - { name: Pio Monte della Misericordia, wiki: Pio Monte della Misericordia, at: [40.8515, 14.2604], area: Centro Storico, kind: gallery, minutes: 35, hours: "10:00-18:00", closed: [sun], indoor: true, kids: false, note: "Caravaggio's Seven Works of Mercy hangs over the altar it was made for." }
foodAreas:
  - { name: the Centro Storico, at: [40.851, 14.256], note: "Pizzerias and fried snacks along Via dei Tribunali." }
  - { name: the Spanish Quarter, at: [40.8415, 14.2475], note: "Noisy trattorias serving pasta with potatoes and provola." }
  - { name: Borgo Marinari, at: [40.8285, 14.2485], note: "Spaghetti with clams beside the boats." }
  - { name: Vomero, at: [40.844, 14.232], note: "Fry shops and calm pedestrian streets." }
  - { name: Sanità, at: [40.858, 14.25], note: "Pizza, taralli and cream buns." }
dayTrips:
  - { name: Pompeii, wiki: Pompeii, at: [40.75, 14.4861], mode: rail, travelMinutes: 40, minutes: 300, fare: 7, fee: 20, closed: [], essential: true, note: "Streets, baths and villas buried in AD 79; bring a hat and water." }
  - { name: Capri, wiki: Capri, at: [40.551, 14.243], mode: ferry, travelMinutes: 55, minutes: 390, fare: 50, fee: 0, closed: [], note: "Take the chairlift up Monte Solaro and a boat past the Faraglioni." }
  - { name: Herculaneum, wiki: Herculaneum, at: [40.806, 14.3475], mode: rail, travelMinutes: 25, minutes: 180, fare: 6, fee: 16, closed: [], note: "Smaller than Pompeii, with upper floors and woodwork surviving." }
  - { name: Caserta, wiki: Royal Palace of Caserta, at: [41.0732, 14.327], mode: rail, travelMinutes: 45, minutes: 270, fare: 9, fee: 18, closed: [tue], note: "A vast Bourbon palace with three kilometres of cascades." }
tips:
  - "Ask for the fixed taxi tariff before the ride starts."
  - "Carry bags away from the road side and leave costly watches behind."
  - "Give your name at the door of busy pizzerias, then wait to be called."
  - "Trains to Pompeii Scavi leave from the Circumvesuviana platforms under the main station."
  - "Museums close on Tuesday or Wednesday here, rather than Monday."
  - "Check whether ferries leave from Molo Beverello or Porta di Massa."
