name: Siem Reap
aliases: [Angkor]
country: KH
center: [13.3622, 103.8597]
timeZone: Asia/Phnom_Penh
currency: USD
airports: [SAI]
getAround: taxi
base: { name: Old Market, at: [13.3545, 103.855] }
costs: { lunch: 6, dinner: 14, transitRide: 1.5, taxiKm: 0.6, room: 50 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Angkor Wat, wiki: Angkor Wat, at: [13.4125, 103.867], area: Angkor Wat, kind: ruins, minutes: 180, hours: "05:00-17:30", fee: 37, indoor: false, kids: true, best: morning, note: "See the carved galleries and climb the central tower; the fee is a one-day pass." }
  - { name: Bayon, wiki: Bayon, at: [13.4412, 103.859], area: Angkor Thom, kind: ruins, minutes: 75, hours: "07:30-17:30", ticketWith: Angkor Wat, indoor: false, kids: true, note: "Towers of stone faces above reliefs of markets and battles." }
  - { name: Ta Prohm, wiki: Ta Prohm, at: [13.4348, 103.8893], area: East Angkor, kind: ruins, minutes: 75, hours: "07:30-17:30", ticketWith: Angkor Wat, indoor: false, kids: true, note: "Boardwalks through galleries gripped by giant tree roots." }
  - { name: Preah Khan, wiki: Preah Khan, at: [13.462, 103.8716], area: Grand Circuit, kind: ruins, minutes: 70, hours: "07:30-17:30", ticketWith: Angkor Wat, indoor: false, kids: false, note: "A long run of doorways through a half-collapsed monastery." }
  - { name: Angkor Thom South Gate, at: [13.4273, 103.8596], area: Angkor Thom, kind: ruins, minutes: 20, ticketWith: Angkor Wat, indoor: false, kids: true, note: "Gods and demons haul a serpent along the causeway." }
  - { name: Phare Circus, at: [13.353, 103.839], area: Town, kind: theatre, minutes: 80, hours: "19:30-21:30", indoor: true, kids: true, best: evening, note: "Acrobats from a Battambang arts school tell Cambodian stories; book ahead." }
  - { name: Baphuon, wiki: Baphuon, at: [13.4438, 103.8562], area: Angkor Thom, kind: ruins, minutes: 40, hours: "07:30-17:30", ticketWith: Angkor Wat, indoor: false, kids: false, note: "A steep pyramid whose back wall forms a reclining Buddha; no under-twelves." }
  - { name: Terrace of the Elephants, wiki: Terrace of the Elephants, at: [13.4459, 103.8587], area: Angkor Thom, kind: ruins, minutes: 35, hours: "07:30-17:30", ticketWith: Angkor Wat, indoor: false, kids: true, note: "The royal viewing stand, ending at the Leper King's hidden carvings." }
  - { name: Angkor National Museum, wiki: Angkor National Museum, at: [13.3666, 103.8603], area: Town, kind: museum, minutes: 90, hours: "08:30-18:00", fee: 12, indoor: true, kids: false, note: "Khmer sculpture and religion explained, most useful before the temples." }
  - { name: Pre Rup, wiki: Pre Rup, at: [13.435, 103.9206], area: East Angkor, kind: ruins, minutes: 45, hours: "05:00-19:00", ticketWith: Angkor Wat, indoor: false, kids: false, best: sunset, note: "Brick towers that turn red in late light, open for sunset." }
  - { name: Phnom Bakheng, wiki: Phnom Bakheng, at: [13.4238, 103.8562], area: Angkor Wat, kind: viewpoint, minutes: 80, hours: "05:00-19:00", ticketWith: Angkor Wat, indoor: false, kids: false, best: sunset, note: "A 20-minute climb to a hilltop temple, where numbers are limited at sunset." }
  - { name: Neak Pean, wiki: Neak Pean, at: [13.4631, 103.8947], area: Grand Circuit, kind: ruins, minutes: 35, hours: "07:30-17:30", ticketWith: Angkor Wat, indoor: false, kids: false, note: "A walkway crosses a reservoir to an island shrine among five pools." }
  - { name: Banteay Kdei, wiki: Banteay Kdei, at: [13.4299, 103.8985], area: East Angkor, kind: ruins, minutes: 45, hours: "07:30-17:30", ticketWith: Angkor Wat, indoor: false, kids: false, note: "Quiet halls of dancers opposite the Srah Srang royal pool." }
  - { name: Ta Som, wiki: Ta Som, at: [13.4645, 103.913], area: Grand Circuit, kind: ruins, minutes: 30, hours: "07:30-17:30", ticketWith: Angkor Wat, indoor: false, kids: true, note: "Walk through to the east gate, wrapped in a strangler fig." }
  - { name: APOPO Visitor Center, at: [13.386, 103.879], area: Town, kind: museum, minutes: 60, hours: "08:30-17:00", indoor: false, kids: true, note: "See giant rats show how they sniff out landmines." }
  - { name: Old Market, at: [13.3538, 103.8552], area: Town, kind: market, minutes: 40, hours: "07:00-18:00", fee: 0, indoor: true, kids: false, note: "Fish paste, pepper and checked krama scarves." }
  - { name: Pub Street, at: [13.3549, 103.8545], area: Town, kind: street, minutes: 45, hours: "17:00-23:59", fee: 0, indoor: false, kids: false, best: evening, note: "Bars and snack carts, with quieter dining in the side alleys." }
  - { name: Wat Bo, at: [13.3555, 103.862], area: Town, kind: worship, minutes: 30, hours: "07:00-18:00", fee: 0, indoor: false, kids: false, note: "A working monastery with 19th-century murals of the Ramayana." }
foodAreas:
  - { name: the Old Market area, at: [13.3545, 103.8548], note: "Fish amok, lok lak and Khmer barbecue." }
  - { name: Wat Bo, at: [13.3545, 103.8595], note: "Garden restaurants with modern Cambodian cooking." }
  - { name: Srah Srang, at: [13.433, 103.904], only: lunch, note: "Village restaurants between the temples." }
  - { name: the Angkor Wat stalls, at: [13.4115, 103.858], only: lunch, note: "Noodles, rice plates and coconuts near the west entrance." }
  - { name: Kandal Village, at: [13.358, 103.856], note: "Cafés and small bistros." }
  - { name: Road 60, at: [13.379, 103.885], only: dinner, note: "Grilled chicken and skewers eaten on mats." }
dayTrips:
  - { name: Banteay Srei, wiki: Banteay Srei, at: [13.5989, 103.9628], mode: car, travelMinutes: 55, minutes: 150, fare: 15, closed: [], note: "Fine carving in pink sandstone; you need a valid Angkor pass." }
  - { name: Kampong Phluk, wiki: Kampong Phluk, at: [13.209, 103.974], mode: car, travelMinutes: 55, minutes: 180, fare: 15, fee: 25, closed: [], note: "A stilt village on the Tonle Sap, best at high water from August to January." }
  - { name: Beng Mealea, wiki: Beng Mealea, at: [13.475, 104.229], mode: car, travelMinutes: 80, minutes: 150, fare: 30, fee: 10, closed: [], note: "A large collapsed temple crossed by wooden walkways." }
  - { name: Phnom Kulen, wiki: Phnom Kulen, at: [13.569, 104.108], mode: car, travelMinutes: 90, minutes: 240, fare: 30, fee: 20, closed: [], note: "A waterfall, a reclining Buddha and carvings in a riverbed." }
tips:
  - "Buy the Angkor pass online or at the official centre; three days cost 62 US dollars."
  - "Shoulders and knees must be covered by clothing, and a scarf is not accepted."
  - "Hire a tuk-tuk for the whole day, as the temples lie kilometres apart."
  - "US dollars must be clean and untorn, and small change comes in riel."
  - "Stay on marked paths at remote temples, and check travel advice before going near the Thai border."
  - "Do not buy from child sellers or visit orphanages."
  - "The airport is about an hour from town, so arrange a transfer."
