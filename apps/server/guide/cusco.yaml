name: Cusco
aliases: [Cuzco, Qosqo]
country: PE
center: [-13.5167, -71.9788]
timeZone: America/Lima
currency: PEN
airports: [CUZ]
highAltitude: true
getAround: taxi
base: { name: Centro Histórico, at: [-13.5175, -71.979] }
costs: { lunch: 35, dinner: 70, transitRide: 1.5, taxiKm: 4, room: 280 }
meals: { lunch: "13:00", dinner: "19:30" }
sights:
  - { name: Sacsayhuamán, wiki: Sacsayhuamán, at: [-13.5078, -71.9822], area: Sacsayhuamán, kind: ruins, minutes: 105, hours: "07:00-17:30", fee: 70, indoor: false, kids: true, best: morning, note: "Zigzag walls of stones weighing up to 100 tonnes; the ticket covers four sites." }
  - { name: Plaza de Armas, at: [-13.5167, -71.9788], area: Centro Histórico, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "The Inca ceremonial square, now ringed by arcades and carved balconies." }
  - { name: Qorikancha, wiki: Coricancha, at: [-13.5201, -71.9751], area: Qorikancha, kind: ruins, minutes: 75, hours: "09:00-17:00", closed: [sun], indoor: true, kids: false, note: "The Inca sun temple's walls survive inside the convent of Santo Domingo." }
  - { name: Cusco Cathedral, wiki: Cusco Cathedral, at: [-13.5163, -71.9779], area: Centro Histórico, kind: worship, minutes: 60, hours: "10:00-18:00", fee: 40, indoor: true, kids: false, note: "Find the Last Supper with a guinea pig on the table, and the cedar choir." }
  - { name: San Blas, at: [-13.5152, -71.9743], area: San Blas, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Steep lanes of craft workshops; climb past the church to the lookout." }
  - { name: San Pedro Market, at: [-13.5212, -71.9825], area: San Pedro, kind: market, minutes: 50, hours: "07:00-17:00", fee: 0, indoor: true, kids: true, best: morning, note: "Rows of juice stalls, Andean potatoes, cheeses and wheels of chuta bread." }
  - { name: Twelve-Angled Stone, wiki: Twelve-angled stone, at: [-13.5158, -71.9763], area: San Blas, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "A block fitted without mortar into a palace wall on Hatun Rumiyoc; do not touch." }
  - { name: Museo de Arte Precolombino, at: [-13.515, -71.9772], area: San Blas, kind: museum, minutes: 70, hours: "10:00-20:00", indoor: true, kids: false, note: "Moche, Nasca and Inca pieces shown as art in a colonial mansion." }
  - { name: Museo Inka, at: [-13.5155, -71.9782], area: Centro Histórico, kind: museum, minutes: 70, hours: "09:00-16:00", closed: [sat, sun], indoor: true, kids: false, note: "Painted wooden cups, textiles and mummies in the Admiral's House." }
  - { name: Church of the Society of Jesus, wiki: "Iglesia de la Compañía de Jesús, Cusco", at: [-13.5175, -71.9781], area: Centro Histórico, kind: worship, minutes: 30, indoor: true, kids: false, note: "A towering gilded altarpiece, and an upper window over the plaza." }
  - { name: Q'enqo, wiki: Qenko, at: [-13.5089, -71.9706], area: Sacsayhuamán, kind: ruins, minutes: 30, hours: "07:00-17:30", ticketWith: Sacsayhuamán, indoor: false, kids: true, note: "A carved outcrop with channels on top and an altar in the cave below." }
  - { name: Tambomachay, wiki: Tambomachay, at: [-13.4808, -71.9647], area: Tambomachay, kind: ruins, minutes: 35, hours: "07:00-17:30", ticketWith: Sacsayhuamán, indoor: false, kids: true, note: "Inca fountains that still run, at about 3,700 m; take the path slowly." }
  - { name: Puka Pukara, wiki: Puka Pukara, at: [-13.4833, -71.962], area: Tambomachay, kind: ruins, minutes: 25, hours: "07:00-17:30", ticketWith: Sacsayhuamán, indoor: false, kids: true, note: "A reddish guard post with valley views, across the road from Tambomachay." }
  - { name: Museo Machu Picchu, at: [-13.518, -71.9768], area: Centro Histórico, kind: museum, minutes: 60, hours: "09:00-17:00", closed: [sun], indoor: true, kids: false, note: "Finds from Bingham's 1912 dig, returned by Yale, in the Casa Concha." }
  - { name: Centro de Textiles Tradicionales, wiki: Centro de Textiles Tradicionales del Cusco, at: [-13.5226, -71.9733], area: Qorikancha, kind: museum, minutes: 35, fee: 0, indoor: true, kids: true, note: "Village weavers work backstrap looms beside a small museum and shop." }
  - { name: San Cristóbal Viewpoint, at: [-13.5135, -71.9802], area: Sacsayhuamán, kind: viewpoint, minutes: 25, fee: 0, indoor: false, kids: false, best: sunset, note: "A church terrace over the tiled roofs, on the walk down from Sacsayhuamán." }
  - { name: La Merced, at: [-13.5187, -71.98], area: Centro Histórico, kind: worship, minutes: 35, closed: [sun], indoor: true, kids: false, note: "A baroque cloister and a gold monstrance set with pearls and diamonds." }
  - { name: Cristo Blanco, at: [-13.5096, -71.9781], area: Sacsayhuamán, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: true, note: "A white statue on Pukamuqu hill with the whole valley below; go by day." }
foodAreas:
  - { name: San Blas, at: [-13.5152, -71.9745], note: "Small courtyard restaurants, many of them vegetarian." }
  - { name: San Pedro Market, at: [-13.5212, -71.9825], only: lunch, note: "Chicken soup and set lunches at shared benches." }
  - { name: Plaza Regocijo, at: [-13.5174, -71.9803], note: "Alpaca, trout and modern Andean menus a block from the main square." }
  - { name: Pampa del Castillo, at: [-13.5195, -71.9762], only: lunch, note: "Fried pork with corn and mint, near Qorikancha." }
  - { name: Calle Plateros, at: [-13.5158, -71.9805], note: "Set menus, quinoa soup and wood-fired pizza." }
dayTrips:
  - { name: Machu Picchu, wiki: Machu Picchu, at: [-13.1633, -72.5456], mode: rail, travelMinutes: 240, minutes: 210, fare: 620, fee: 152, closed: [], essential: true, note: "A very early start: train, then shuttle bus; book a timed circuit before the train." }
  - { name: Pisac, wiki: Písac, at: [-13.422, -71.848], mode: bus, travelMinutes: 55, minutes: 300, fare: 14, fee: 70, closed: [], essential: true, note: "Taxi up to the terraced citadel and walk down to the craft market." }
  - { name: Ollantaytambo, wiki: Ollantaytambo, at: [-13.2581, -72.2633], mode: bus, travelMinutes: 105, minutes: 240, fare: 30, fee: 70, closed: [], note: "A temple fortress above streets and water channels laid out by the Incas." }
  - { name: Moray and Maras, wiki: "Moray (Inca ruin)", at: [-13.3293, -72.1965], mode: car, travelMinutes: 80, minutes: 240, fare: 110, fee: 90, closed: [], note: "Circular farming terraces and thousands of hillside salt pans." }
  - { name: Rainbow Mountain, wiki: Vinicunca, at: [-13.8695, -71.303], mode: bus, travelMinutes: 210, minutes: 210, fare: 90, fee: 25, closed: [], note: "Striped slopes at over 5,000 m; attempt it only after several days at altitude." }
dayTripSights:
  - { name: Pisac Ruins, wiki: "Inca complex at Písac", at: [-13.4106, -71.8436], area: Pisac, kind: ruins, minutes: 150, hours: "07:00-17:00", fee: 70, best: morning, indoor: false, kids: true, note: "Take a taxi to the top gate, then follow the terraces to the sun temple." }
  - { name: Pisac Market, wiki: "Písac", at: [-13.4207, -71.8503], area: Pisac, kind: market, minutes: 75, hours: "09:00-17:00", fee: 0, indoor: false, kids: true, note: "Weavings and silver, and empanadas from clay ovens; Sunday is busiest." }
  - { name: Ollantaytambo Fortress, wiki: "Ollantaytambo", at: [-13.2571, -72.2667], area: Ollantaytambo, kind: ruins, minutes: 120, hours: "07:00-17:00", fee: 70, best: morning, indoor: false, kids: true, note: "Steep terraces lead to six monoliths hauled from across the river." }
  - { name: Ollantaytambo Old Town, at: [-13.2577, -72.2628], area: Ollantaytambo, kind: neighbourhood, minutes: 50, fee: 0, indoor: false, kids: true, note: "Inca house blocks, still lived in, with water running down each lane." }
  - { name: Pinkuylluna, at: [-13.2562, -72.2615], area: Ollantaytambo, kind: viewpoint, minutes: 60, hours: "08:00-16:00", fee: 0, indoor: false, kids: false, note: "A rough path up to granaries that face the fortress." }
  - { name: Maras Salt Pans, at: [-13.3036, -72.1544], area: Moray and Maras, kind: landmark, minutes: 60, hours: "08:00-17:00", fee: 20, indoor: false, kids: true, note: "Thousands of white pools fed by one salty spring, seen from platforms." }
  - { name: Moray, wiki: "Moray (Inca ruin)", at: [-13.3293, -72.1965], area: Moray and Maras, kind: ruins, minutes: 70, hours: "07:00-17:00", fee: 70, indoor: false, kids: true, note: "Rings of terraces sunk into the plateau, each with its own climate." }
  - { name: Chinchero, at: [-13.3907, -72.0478], area: Moray and Maras, kind: ruins, minutes: 75, hours: "07:00-17:00", ticketWith: Moray, indoor: false, kids: true, note: "A painted church on Inca walls, in a village of weavers." }
tips:
  - "Cusco lies at 3,400 m, so keep the first day gentle, drink water and skip alcohol."
  - "Machu Picchu tickets are timed and tied to one circuit, and sell out months ahead for June to August."
  - "The full Boleto Turístico covers the ruins above town and in the Sacred Valley, and is cheaper than two partial tickets."
  - "Carry the passport you booked with, as it is checked on trains and at Machu Picchu."
  - "Take a taxi up to Tambomachay and visit the four ruins downhill towards town."
  - "Taxis have no meters, so agree the fare first and carry small notes in soles."
  - "Rain is heaviest from December to March, while dry-season nights fall close to freezing."
