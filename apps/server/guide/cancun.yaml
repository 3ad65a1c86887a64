name: Cancún
aliases: [Cancun]
country: MX
center: [21.1619, -86.8515]
timeZone: America/Cancun
currency: MXN
airports: [CUN]
getAround: taxi
base: { name: Hotel Zone, at: [21.133, -86.748] }
costs: { lunch: 300, dinner: 600, transitRide: 12, taxiKm: 35, room: 3000 }
meals: { lunch: "14:00", dinner: "20:00" }
sights:
  - { name: Playa Delfines, at: [21.0605, -86.7795], area: South Hotel Zone, kind: beach, minutes: 105, fee: 0, indoor: false, kids: true, best: morning, note: "A wide public beach below the Cancún sign; currents are strong." }
  - { name: Playa Norte, at: [21.26, -86.75], area: Isla Mujeres, kind: beach, minutes: 240, fee: 0, indoor: false, kids: true, ferry: true, note: "Waist-deep calm water at the tip of Isla Mujeres, a short walk from the ferry." }
  - { name: Museo Maya de Cancún, at: [21.0735, -86.7775], area: South Hotel Zone, kind: museum, minutes: 70, hours: "09:00-17:00", closed: [mon], indoor: true, kids: false, note: "Maya ceramics and carvings from across Quintana Roo." }
  - { name: Cancún Underwater Museum, wiki: Cancún Underwater Museum, at: [21.1985, -86.726], area: Isla Mujeres, kind: nature, minutes: 210, indoor: false, kids: false, best: morning, ferry: true, note: "Sunken statues turning into reef, seen on a booked snorkel or dive boat." }
  - { name: El Rey Ruins, wiki: El Rey archaeological site, at: [21.0595, -86.7815], area: South Hotel Zone, kind: ruins, minutes: 55, hours: "09:00-16:00", indoor: false, kids: true, best: morning, note: "A small Maya trading town, now overrun by iguanas." }
  - { name: Punta Sur, at: [21.202, -86.7115], area: Isla Mujeres, kind: viewpoint, minutes: 180, hours: "09:00-17:00", indoor: false, kids: false, ferry: true, note: "Cliff paths and a ruined shrine at the island's south end; taxi from the ferry." }
  - { name: San Miguelito, at: [21.071, -86.779], area: South Hotel Zone, kind: ruins, minutes: 40, hours: "09:00-16:30", closed: [mon], ticketWith: Museo Maya de Cancún, indoor: false, kids: true, note: "A shaded trail to a small pyramid in the museum's grounds." }
  - { name: Mercado 28, at: [21.1612, -86.8335], area: Downtown, kind: market, minutes: 60, hours: "09:00-19:00", fee: 0, indoor: false, kids: false, note: "Hammocks, pottery and souvenirs; bargain and check silver for a 925 stamp." }
  - { name: Parque de las Palapas, at: [21.161, -86.8275], area: Downtown, kind: square, minutes: 60, fee: 0, indoor: false, kids: true, best: evening, note: "Families gather for marquesitas, toy cars and free shows." }
  - { name: El Meco, wiki: El Meco, at: [21.211, -86.803], area: Puerto Juárez, kind: ruins, minutes: 50, hours: "09:00-16:00", indoor: false, kids: false, note: "The area's tallest Maya pyramid, with few visitors." }
  - { name: Playa Tortugas, at: [21.1385, -86.7695], area: North Hotel Zone, kind: beach, minutes: 90, fee: 0, indoor: false, kids: true, note: "Sheltered bay water, snack shacks and a ferry pier." }
  - { name: Playa Gaviota Azul, at: [21.1315, -86.746], area: North Hotel Zone, kind: beach, minutes: 90, fee: 0, indoor: false, kids: false, note: "Surf and beach clubs directly behind the nightlife strip." }
  - { name: Punta Cancún Lighthouse, at: [21.1385, -86.7405], area: North Hotel Zone, kind: viewpoint, minutes: 30, fee: 0, indoor: false, kids: false, best: morning, note: "A striped light on the rocks where bay meets open sea; walk along the shore." }
  - { name: Interactive Aquarium, at: [21.111, -86.763], area: Central Hotel Zone, kind: aquarium, minutes: 70, indoor: true, kids: true, note: "A small aquarium with touch pools in the lagoon-side La Isla mall." }
  - { name: Malecón Tajamar, at: [21.149, -86.8175], area: Downtown, kind: street, minutes: 40, fee: 0, indoor: false, kids: true, best: sunset, note: "A lagoon promenade by the mangroves; crocodiles live here, so keep back." }
  - { name: Playa Langosta, at: [21.1445, -86.7805], area: North Hotel Zone, kind: beach, minutes: 75, fee: 0, indoor: false, kids: true, note: "Shallow water and a playground, suited to small children." }
  - { name: Mercado 23, at: [21.169, -86.8275], area: Downtown, kind: market, minutes: 40, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, best: morning, note: "The residents' market for chillies, fruit and piñatas." }
foodAreas:
  - { name: Parque de las Palapas, at: [21.161, -86.8275], only: dinner, note: "Tacos, esquites and marquesitas from stalls." }
  - { name: Avenida Nader, at: [21.1645, -86.8235], note: "Garden restaurants and mezcal bars downtown." }
  - { name: Mercado 28, at: [21.1612, -86.8335], only: lunch, note: "Cochinita pibil and lime soup." }
  - { name: Punta Cancún, at: [21.1335, -86.7475], note: "Taquerias and grills among the clubs." }
  - { name: Puerto Juárez, at: [21.1835, -86.807], only: lunch, note: "Whole fried fish and ceviche on the sand." }
  - { name: La Isla, at: [21.111, -86.7625], note: "Lagoon terraces facing the sunset." }
  - { name: Isla Mujeres, at: [21.257, -86.748], note: "Achiote-grilled fish around Avenida Hidalgo." }
dayTrips:
  - { name: Chichén Itzá, wiki: Chichen Itza, at: [20.6843, -88.5678], mode: bus, travelMinutes: 170, minutes: 210, fare: 900, fee: 700, closed: [], essential: true, note: "El Castillo and the great ball court; arrive before the coaches." }
  - { name: Tulum Ruins, wiki: Tulum, at: [20.2147, -87.429], mode: bus, travelMinutes: 140, minutes: 210, fare: 700, fee: 515, closed: [], note: "A walled Maya port on a cliff above the sea." }
  - { name: Puerto Morelos, wiki: Puerto Morelos, at: [20.8478, -86.8755], mode: bus, travelMinutes: 55, minutes: 270, fare: 200, fee: 0, closed: [], note: "A fishing town with guided snorkelling on a protected reef." }
  - { name: Xcaret, wiki: Xcaret Park, at: [20.58, -87.1197], mode: bus, travelMinutes: 90, minutes: 450, fare: 500, fee: 2400, closed: [], note: "Float through underground rivers and stay for the folk show." }
tips:
  - "The R1 and R2 buses run the length of the Hotel Zone for a few pesos."
  - "Taxis have no meters, so agree the fare first and book airport transfers ahead."
  - "Walk past the timeshare sellers in the arrivals hall."
  - "Sargassum is worst from April to August, when north-facing beaches and Isla Mujeres stay clearer."
  - "Pay in pesos, since dollar prices use poor exchange rates."
  - "Chichén Itzá's clocks are an hour behind Cancún's."
  - "Never swim in the lagoon, which has crocodiles."
