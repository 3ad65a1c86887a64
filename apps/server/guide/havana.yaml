name: Havana
aliases: [La Habana]
country: CU
center: [23.1367, -82.3589]
timeZone: America/Havana
currency: USD
airports: [HAV]
getAround: taxi
base: { name: Old Havana, at: [23.1375, -82.354] }
costs: { lunch: 10, dinner: 18, transitRide: 0.5, taxiKm: 1.5, room: 55 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Plaza Vieja, wiki: "Plaza Vieja, Havana", at: [23.1361, -82.35], area: Old Havana, kind: square, minutes: 35, fee: 0, indoor: false, kids: true, note: "Restored arcades and stained-glass fanlights from four centuries." }
  - { name: Havana Cathedral, wiki: Havana Cathedral, at: [23.1414, -82.3518], area: Old Havana, kind: worship, minutes: 35, indoor: true, kids: false, note: "A coral-stone baroque front with unequal towers, on a square of mansions." }
  - { name: Malecón, wiki: "Malecón, Havana", at: [23.1435, -82.368], area: Centro Habana, kind: street, minutes: 60, fee: 0, indoor: false, kids: false, best: sunset, note: "The sea wall where the city sits out at dusk; waves close it in winter storms." }
  - { name: El Capitolio, wiki: National Capitol of Cuba, at: [23.1353, -82.3595], area: Parque Central, kind: landmark, minutes: 60, closed: [sun, mon], indoor: true, kids: false, note: "Guided visits pass under the dome to a giant gilded figure of the Republic." }
  - { name: Plaza de Armas, at: [23.1403, -82.3495], area: Old Havana, kind: square, minutes: 30, fee: 0, indoor: false, kids: false, note: "The oldest square, with wooden paving before the governors' palace." }
  - { name: El Morro, wiki: "Morro Castle (Havana)", at: [23.1504, -82.3567], area: Harbour Forts, kind: castle, minutes: 70, hours: "10:00-17:00", indoor: false, kids: true, note: "The lighthouse fort at the harbour mouth; take a taxi through the tunnel." }
  - { name: Museo Nacional de Bellas Artes, wiki: Museo Nacional de Bellas Artes de La Habana, at: [23.1402, -82.3572], area: Parque Central, kind: gallery, minutes: 100, hours: "10:00-14:00", closed: [mon, tue, wed], indoor: true, kids: false, note: "Choose the Cuban building, for Wifredo Lam and Amelia Peláez." }
  - { name: La Cabaña, wiki: La Cabaña, at: [23.1472, -82.3499], area: Harbour Forts, kind: castle, minutes: 90, indoor: false, kids: true, best: evening, note: "A vast fortress where costumed soldiers fire a cannon at nine each night." }
  - { name: Plaza de la Revolución, wiki: Plaza de la Revolución, at: [23.1228, -82.3865], area: Vedado, kind: square, minutes: 30, fee: 0, indoor: false, kids: false, note: "Steel outlines of Che and Camilo face the José Martí tower." }
  - { name: Paseo del Prado, wiki: "Paseo del Prado, Havana", at: [23.1415, -82.3585], area: Parque Central, kind: street, minutes: 35, fee: 0, indoor: false, kids: true, note: "A marble promenade guarded by bronze lions, leading to the sea." }
  - { name: Castillo de la Real Fuerza, wiki: Castillo de la Real Fuerza, at: [23.1411, -82.349], area: Old Havana, kind: castle, minutes: 45, closed: [mon], indoor: false, kids: true, note: "A moated 16th-century fort holding ship models and salvaged treasure." }
  - { name: Fusterlandia, at: [23.0895, -82.485], area: Jaimanitas, kind: gallery, minutes: 60, hours: "10:00-16:00", fee: 0, indoor: false, kids: true, note: "José Fuster has covered his home and his neighbours' in mosaic." }
  - { name: Colón Cemetery, wiki: "Colon Cemetery, Havana", at: [23.123, -82.3985], area: Vedado, kind: landmark, minutes: 70, hours: "08:00-16:00", indoor: false, kids: false, best: morning, note: "Avenues of marble tombs; visitors knock at La Milagrosa's for luck." }
  - { name: Plaza de San Francisco, wiki: Plaza de San Francisco de Asís, at: [23.138, -82.3485], area: Old Havana, kind: square, minutes: 25, fee: 0, indoor: false, kids: true, note: "The old quayside square, with a lion fountain and a basilica used for concerts." }
  - { name: Fábrica de Arte Cubano, wiki: Fábrica de Arte Cubano, at: [23.1272, -82.41], area: Vedado, kind: gallery, minutes: 135, hours: "20:00-23:59", closed: [mon, tue, wed], indoor: true, kids: false, best: evening, note: "Galleries and stages in an oil factory; confirm that it is open that week." }
  - { name: Finca Vigía, wiki: Finca Vigía, at: [23.0678, -82.2962], area: San Francisco de Paula, kind: museum, minutes: 70, hours: "10:00-16:00", closed: [sun], indoor: false, kids: false, note: "Hemingway's house, seen through its open windows, and his boat Pilar." }
  - { name: Callejón de Hamel, wiki: Callejón de Hamel, at: [23.1395, -82.376], area: Centro Habana, kind: street, minutes: 30, fee: 0, indoor: false, kids: false, note: "An alley of Afro-Cuban murals, with rumba around midday on Sunday." }
foodAreas:
  - { name: Old Havana, at: [23.1385, -82.352], note: "Private paladares around O'Reilly and Plaza Vieja." }
  - { name: Loma del Ángel, at: [23.142, -82.3555], note: "Café tables in lanes behind the church." }
  - { name: Centro Habana, at: [23.1385, -82.368], note: "Dining rooms upstairs in worn mansions." }
  - { name: Vedado, at: [23.139, -82.388], note: "Ropa vieja on villa terraces." }
  - { name: Miramar, at: [23.1225, -82.42], note: "Seafood and garden grills." }
dayTrips:
  - { name: Viñales Valley, wiki: Viñales Valley, at: [22.617, -83.71], mode: car, travelMinutes: 165, minutes: 270, fare: 70, fee: 0, closed: [], note: "Tobacco farms beneath limestone domes; share a taxi." }
  - { name: Playas del Este, at: [23.177, -82.19], mode: car, travelMinutes: 30, minutes: 270, fare: 20, fee: 0, closed: [], note: "The nearest white sand, at Santa María del Mar." }
  - { name: Las Terrazas, wiki: Las Terrazas, at: [22.846, -82.943], mode: car, travelMinutes: 70, minutes: 270, fare: 45, fee: 10, closed: [], note: "Reforested hills with river pools and coffee-estate ruins." }
tips:
  - "Check your government's advice and your flights close to departure, as fuel and power shortages disrupt travel and opening hours."
  - "Bring all the money you need in small euro or dollar notes, since US-linked cards fail and cash machines run dry."
  - "Pack a torch, a power bank, insect repellent and every medicine you might need."
  - "Arrange the e-visa, arrival form and medical insurance before you fly."
  - "US rules bar purely tourist trips for people under US jurisdiction, and a visit can cost others their ESTA eligibility."
  - "Download maps beforehand, as mobile data is slow."
  - "Walk in the middle of quiet streets, away from decaying balconies."
