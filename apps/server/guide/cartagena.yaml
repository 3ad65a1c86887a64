name: Cartagena
aliases: [Cartagena de Indias]
country: CO
center: [10.4236, -75.551]
timeZone: America/Bogota
currency: COP
airports: [CTG]
getAround: taxi
base: { name: Centro Histórico, at: [10.4245, -75.55] }
costs: { lunch: 50000, dinner: 100000, transitRide: 3900, taxiKm: 4500, room: 450000 }
meals: { lunch: "12:30", dinner: "20:00" }
sights:
  - { name: City Walls, at: [10.4245, -75.5535], area: Centro Histórico, kind: landmark, minutes: 60, fee: 0, indoor: false, kids: true, best: sunset, note: "Walk the seaward ramparts from Santo Domingo bastion as the heat drops." }
  - { name: Castillo San Felipe de Barajas, wiki: Castillo San Felipe de Barajas, at: [10.4225, -75.5392], area: San Lázaro, kind: castle, minutes: 90, hours: "07:00-18:00", indoor: false, kids: true, best: morning, note: "Ramps and echoing tunnels in a hill-sized fort; there is no shade." }
  - { name: Getsemaní, at: [10.4205, -75.5455], area: Getsemaní, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Murals and flag-hung lanes around Plaza de la Trinidad." }
  - { name: Clock Tower Gate, wiki: "Puerta del Reloj, Cartagena", at: [10.423, -75.5492], area: Centro Histórico, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: true, note: "The main gate, opening on an arcade of coconut-sweet sellers." }
  - { name: San Pedro Claver, wiki: "Iglesia de San Pedro Claver, Cartagena", at: [10.4218, -75.5511], area: Centro Histórico, kind: worship, minutes: 50, hours: "09:00-17:00", indoor: true, kids: false, note: "The cloister and cell of the Jesuit who tended enslaved Africans." }
  - { name: Palace of the Inquisition, at: [10.4232, -75.5516], area: Centro Histórico, kind: museum, minutes: 60, hours: "10:00-16:00", indoor: true, kids: false, note: "City history behind a baroque doorway on Plaza de Bolívar." }
  - { name: Plaza Santo Domingo, at: [10.4243, -75.5522], area: Centro Histórico, kind: square, minutes: 25, fee: 0, indoor: false, kids: false, note: "Botero's reclining bronze lies before the city's oldest church." }
  - { name: Convento de la Popa, wiki: Convento de la Popa, at: [10.419, -75.5255], area: La Popa, kind: viewpoint, minutes: 55, hours: "08:30-17:00", indoor: false, kids: false, note: "A flowered cloister on the highest hill; go by taxi, never on foot." }
  - { name: Cartagena Cathedral, wiki: "Cartagena Cathedral, Colombia", at: [10.4237, -75.5507], area: Centro Histórico, kind: worship, minutes: 20, indoor: true, kids: false, note: "Shelled by Drake while being built; look for the gilded altarpiece." }
  - { name: Las Bóvedas, wiki: Las Bóvedas, at: [10.43, -75.5465], area: San Diego, kind: market, minutes: 30, hours: "09:00-18:00", fee: 0, indoor: false, kids: false, note: "Twenty-three vaults in the walls, now selling hammocks and woven bags." }
  - { name: Plaza de San Diego, at: [10.428, -75.5475], area: San Diego, kind: square, minutes: 35, fee: 0, indoor: false, kids: false, note: "A small square amid the quietest streets of bougainvillea and balconies." }
  - { name: Naval Museum of the Caribbean, at: [10.4215, -75.552], area: Centro Histórico, kind: museum, minutes: 60, hours: "09:00-17:00", indoor: true, kids: true, note: "Models explain the forts and the British siege of 1741." }
  - { name: Parque del Centenario, at: [10.4228, -75.5468], area: Getsemaní, kind: park, minutes: 25, fee: 0, indoor: false, kids: true, note: "Look up for sloths, tamarins and iguanas." }
  - { name: Bocagrande Beach, at: [10.403, -75.556], area: Bocagrande, kind: beach, minutes: 90, fee: 0, indoor: false, kids: true, note: "Grey sand and warm water below the towers; fix prices before sitting down." }
  - { name: La Boquilla Mangroves, at: [10.476, -75.495], area: La Boquilla, kind: nature, minutes: 135, indoor: false, kids: true, best: morning, note: "Fishermen pole canoes through mangrove tunnels full of herons." }
  - { name: Bazurto Market, at: [10.412, -75.524], area: Bazurto, kind: market, minutes: 75, hours: "07:00-15:00", fee: 0, indoor: false, kids: false, best: morning, note: "A crowded working market; go with a guide and without valuables." }
foodAreas:
  - { name: Getsemaní, at: [10.4205, -75.5455], note: "Arepas from carts and small restaurants near the plaza." }
  - { name: San Diego, at: [10.4275, -75.5478], note: "Ceviche and coconut rice at street tables." }
  - { name: the Centro Histórico, at: [10.424, -75.5515], note: "Caribbean cooking in colonial courtyards." }
  - { name: Bocagrande, at: [10.402, -75.5545], note: "Grills and juice bars on Avenida San Martín." }
  - { name: La Boquilla, at: [10.474, -75.4975], only: lunch, note: "Fried snapper under thatch on the beach." }
dayTrips:
  - { name: Rosario Islands, wiki: Rosario Islands, at: [10.175, -75.75], mode: ferry, travelMinutes: 60, minutes: 330, fare: 250000, fee: 30000, closed: [], note: "Clear water and reefs; the ride back is often rough." }
  - { name: San Basilio de Palenque, wiki: San Basilio de Palenque, at: [10.103, -75.199], mode: car, travelMinutes: 80, minutes: 240, fare: 200000, fee: 0, closed: [], note: "A town founded by escaped slaves, with its own language; go with a local guide." }
  - { name: El Totumo, wiki: El Totumo, at: [10.7443, -75.2413], mode: car, travelMinutes: 60, minutes: 120, fare: 120000, fee: 25000, closed: [], note: "Float in a small mud volcano; helpers expect tips." }
tips:
  - "Sightsee before eleven and after four, when the heat is bearable."
  - "Taxis have no meters, so agree the fare before getting in."
  - "Ask the price of any beach food, chair or massage first, and refuse free samples."
  - "The fruit sellers in bright dresses charge for photographs."
  - "Book island boats with an established operator, and carry cash for the port fee."
  - "Restaurants ask whether to add a voluntary 10% service charge."
