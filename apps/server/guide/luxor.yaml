name: Luxor
aliases: [Thebes]
country: EG
center: [25.6989, 32.6421]
timeZone: Africa/Cairo
currency: USD
airports: [LXR]
hotMonths: [5, 6, 7, 8, 9]
getAround: taxi
base: { name: East Bank, at: [25.698, 32.64] }
costs: { lunch: 7, dinner: 13, transitRide: 0.2, taxiKm: 0.7, room: 65 }
meals: { lunch: "13:30", dinner: "19:30" }
sights:
  - { name: Karnak Temple, wiki: Karnak, at: [25.7186, 32.6583], area: Karnak, kind: ruins, minutes: 165, hours: "06:00-17:00", fee: 12, indoor: false, kids: true, best: morning, note: "The hall of 134 columns, obelisks and the sacred lake." }
  - { name: Valley of the Kings, wiki: Valley of the Kings, at: [25.7402, 32.6014], area: Theban Hills, kind: ruins, minutes: 150, hours: "06:00-17:00", fee: 15, indoor: false, kids: true, best: morning, note: "The ticket covers three tombs; Ramesses V and VI is the best-value extra." }
  - { name: Luxor Temple, wiki: Luxor Temple, at: [25.6997, 32.6391], area: East Bank, kind: ruins, minutes: 90, hours: "06:00-20:00", fee: 10, indoor: false, kids: true, best: sunset, note: "Arrive before dusk to see the colonnades floodlit." }
  - { name: Temple of Hatshepsut, wiki: Mortuary temple of Hatshepsut, at: [25.7382, 32.6066], area: Theban Hills, kind: ruins, minutes: 75, hours: "06:00-17:00", fee: 9, indoor: false, kids: false, best: morning, note: "Three terraces under a cliff, with reliefs of the voyage to Punt." }
  - { name: Medinet Habu, wiki: Medinet Habu, at: [25.7197, 32.6007], area: West Bank, kind: ruins, minutes: 75, hours: "06:00-17:00", fee: 5, indoor: false, kids: false, note: "Ramesses III's temple keeps its paint and its sea-battle reliefs." }
  - { name: Tomb of Tutankhamun, wiki: Tomb of Tutankhamun, at: [25.7404, 32.6015], area: Theban Hills, kind: ruins, minutes: 20, hours: "06:00-17:00", fee: 14, indoor: true, kids: false, note: "A small tomb with the king's mummy; an extra ticket inside the valley." }
  - { name: Luxor Museum, wiki: Luxor Museum, at: [25.7077, 32.6445], area: East Bank, kind: museum, minutes: 75, hours: "09:00-13:00", fee: 8, indoor: true, kids: false, note: "A small, well-lit set of statues and two royal mummies; reopens in the evening." }
  - { name: Deir el-Medina, wiki: Deir el-Medina, at: [25.7283, 32.6014], area: West Bank, kind: ruins, minutes: 60, hours: "06:00-17:00", fee: 5, indoor: false, kids: false, note: "The tomb builders' village and their own brightly painted tombs." }
  - { name: Colossi of Memnon, wiki: Colossi of Memnon, at: [25.7206, 32.6105], area: West Bank, kind: ruins, minutes: 15, hours: "06:00-17:00", fee: 0, indoor: false, kids: true, note: "Two seated giants of Amenhotep III beside the road." }
  - { name: Valley of the Queens, wiki: Valley of the Queens, at: [25.7281, 32.5931], area: West Bank, kind: ruins, minutes: 60, hours: "06:00-17:00", fee: 5, indoor: false, kids: false, note: "Tombs of princes and queens; Nefertari's is often closed." }
  - { name: Tombs of the Nobles, wiki: Sheikh Abd el-Qurna, at: [25.7315, 32.607], area: West Bank, kind: ruins, minutes: 75, hours: "06:00-17:00", indoor: false, kids: false, note: "Daily life in paint; choose Rekhmire and Sennefer's vine ceiling." }
  - { name: Ramesseum, wiki: Ramesseum, at: [25.728, 32.6105], area: West Bank, kind: ruins, minutes: 45, hours: "06:00-17:00", fee: 5, indoor: false, kids: false, note: "The fallen colossus behind Shelley's Ozymandias." }
  - { name: Avenue of Sphinxes, wiki: Avenue of Sphinxes, at: [25.703, 32.642], area: East Bank, kind: ruins, minutes: 45, indoor: false, kids: false, note: "A 2.7 km processional road to Karnak, entered from either temple." }
  - { name: Luxor Souk, at: [25.701, 32.642], area: East Bank, kind: market, minutes: 45, hours: "10:00-22:00", fee: 0, indoor: false, kids: false, best: evening, note: "Spices, scarves and alabaster in a covered lane; bargain hard." }
  - { name: Carter House, at: [25.7388, 32.6282], area: Theban Hills, kind: museum, minutes: 40, hours: "09:00-17:00", indoor: true, kids: false, note: "The excavator's mud-brick home, with a replica of Tutankhamun's chamber." }
  - { name: Mummification Museum, wiki: Mummification Museum, at: [25.7022, 32.6399], area: East Bank, kind: museum, minutes: 35, hours: "09:00-13:00", indoor: true, kids: true, note: "One room of embalmers' tools and mummified animals." }
foodAreas:
  - { name: the Souk, at: [25.701, 32.6425], note: "Roof terraces serving tagen and grilled pigeon." }
  - { name: the Corniche, at: [25.704, 32.641], note: "Riverside tables facing the Theban hills." }
  - { name: Al-Gezira, at: [25.704, 32.633], note: "Family restaurants by the west bank ferry." }
  - { name: Medinet Habu, at: [25.718, 32.602], only: lunch, note: "Shaded garden cafés opposite the temple." }
  - { name: Al-Manshiya, at: [25.6955, 32.644], note: "Koshari and home-style cooking south of the station." }
dayTrips:
  - { name: Dendera, wiki: Dendera Temple complex, at: [26.1417, 32.6703], mode: car, travelMinutes: 80, minutes: 150, fare: 30, fee: 6, closed: [], note: "Hathor's temple, with a cleaned blue astronomical ceiling." }
  - { name: Abydos, wiki: "Abydos, Egypt", at: [26.185, 31.919], mode: car, travelMinutes: 165, minutes: 150, fare: 50, fee: 6, closed: [], note: "Seti I's fine reliefs and the list of kings." }
  - { name: Edfu, wiki: Temple of Edfu, at: [24.978, 32.8733], mode: car, travelMinutes: 115, minutes: 135, fare: 40, fee: 11, closed: [], note: "The most complete temple in Egypt, dedicated to Horus." }
tips:
  - "Start at opening time and rest from noon, especially from May to September."
  - "Hire a driver for the west bank by the half day, as the sites are spread out and shadeless."
  - "Buy extra tomb tickets at the main entrance, since none are sold at the tomb doors."
  - "Ticket offices take cards, while guardians and toilets expect small notes."
  - "The public ferry by Luxor Temple is quicker than driving round by the bridge."
  - "Book a dawn balloon for your first morning so that wind leaves you another chance."
