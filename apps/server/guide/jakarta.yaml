name: Jakarta
country: ID
center: [-6.1754, 106.8272]
timeZone: Asia/Jakarta
currency: IDR
airports: [CGK, HLP]
getAround: taxi
base: { name: Thamrin, at: [-6.193, 106.823] }
costs: { lunch: 65000, dinner: 190000, transitRide: 5000, taxiKm: 6000, room: 950000 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: National Monument, wiki: National Monument (Indonesia), at: [-6.1754, 106.8272], area: Merdeka Square, kind: landmark, minutes: 100, hours: "08:00-16:00", closed: [mon], indoor: false, kids: true, best: morning, note: "A 132 m obelisk with history dioramas below and a queue for the lift." }
  - { name: Fatahillah Square, wiki: Fatahillah Square, at: [-6.1347, 106.8133], area: Kota Tua, kind: square, minutes: 45, fee: 0, indoor: false, kids: true, note: "The centre of Dutch Batavia, with painted bicycles for hire." }
  - { name: Istiqlal Mosque, wiki: "Istiqlal Mosque, Jakarta", at: [-6.17, 106.8314], area: Merdeka Square, kind: worship, minutes: 55, hours: "10:00-16:30", closed: [fri], indoor: true, kids: false, note: "Southeast Asia's largest mosque, shown by guides between prayers." }
  - { name: National Museum, wiki: National Museum of Indonesia, at: [-6.1761, 106.8217], area: Merdeka Square, kind: museum, minutes: 120, hours: "08:00-16:00", closed: [mon], indoor: true, kids: true, note: "Hindu-Buddhist statues, Javanese gold and objects from across the islands." }
  - { name: Taman Mini Indonesia Indah, wiki: Taman Mini Indonesia Indah, at: [-6.3025, 106.8952], area: East Jakarta, kind: park, minutes: 270, hours: "08:00-17:00", indoor: false, kids: true, note: "Full-size traditional houses from each province around a lake." }
  - { name: Jakarta Cathedral, wiki: Jakarta Cathedral, at: [-6.1692, 106.8331], area: Merdeka Square, kind: worship, minutes: 25, fee: 0, indoor: true, kids: false, note: "Openwork iron spires from 1901, across the road from the mosque." }
  - { name: Jakarta History Museum, wiki: Jakarta History Museum, at: [-6.1352, 106.8133], area: Kota Tua, kind: museum, minutes: 55, hours: "09:00-15:00", closed: [mon], indoor: true, kids: false, note: "The Dutch town hall of 1710, with its furniture and dungeons." }
  - { name: Glodok, wiki: Glodok, at: [-6.143, 106.8135], area: Glodok, kind: neighbourhood, minutes: 80, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, best: morning, note: "Chinatown's market lanes, temples and the food alley of Gang Gloria." }
  - { name: Museum MACAN, wiki: Museum MACAN, at: [-6.1908, 106.7678], area: Kebon Jeruk, kind: gallery, minutes: 100, hours: "10:00-18:00", closed: [mon], indoor: true, kids: true, note: "Modern Indonesian and international art, with a children's studio." }
  - { name: Sunda Kelapa, wiki: Sunda Kelapa, at: [-6.124, 106.809], area: Kota Tua, kind: landmark, minutes: 45, hours: "08:00-17:00", indoor: false, kids: false, note: "Wooden cargo ships are still loaded at the old port; watch for lorries." }
  - { name: Bank Indonesia Museum, wiki: Bank Indonesia Museum, at: [-6.1372, 106.813], area: Kota Tua, kind: museum, minutes: 60, hours: "08:00-15:30", closed: [mon], indoor: true, kids: false, note: "The spice trade and its money, in a colonial banking hall." }
  - { name: Wayang Museum, wiki: Wayang Museum, at: [-6.1349, 106.8124], area: Kota Tua, kind: museum, minutes: 45, hours: "09:00-15:00", closed: [mon], indoor: true, kids: true, note: "Shadow and rod puppets, with performances on some weekends." }
  - { name: Maritime Museum, wiki: Maritime Museum (Indonesia), at: [-6.1268, 106.8083], area: Kota Tua, kind: museum, minutes: 50, hours: "09:00-15:00", closed: [mon], indoor: true, kids: true, note: "Boats in Dutch spice warehouses, beside a leaning watchtower." }
  - { name: Ancol, wiki: Ancol Dreamland, at: [-6.1227, 106.8316], area: Ancol, kind: amusement, minutes: 240, hours: "10:00-17:00", indoor: false, kids: true, note: "A seafront park with the Dufan rides and an aquarium, each ticketed." }
  - { name: Jalan Surabaya Market, at: [-6.199, 106.8405], area: Menteng, kind: market, minutes: 40, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "A row of stalls with brass, puppets and old records." }
  - { name: Selamat Datang Monument, wiki: Selamat Datang Monument, at: [-6.195, 106.823], area: Menteng, kind: square, minutes: 25, fee: 0, indoor: false, kids: false, best: evening, note: "See the fountain roundabout from the deck of the bus station." }
  - { name: Textile Museum, wiki: Textile Museum (Jakarta), at: [-6.188, 106.8097], area: Tanah Abang, kind: museum, minutes: 65, hours: "09:00-15:00", closed: [mon], indoor: true, kids: true, note: "Batik and ikat, with a workshop where you can try the wax pen." }
foodAreas:
  - { name: Jalan Sabang, at: [-6.185, 106.825], note: "Satay, goat fried rice and old coffee shops." }
  - { name: Glodok, at: [-6.142, 106.8145], only: lunch, note: "Noodles, roast pork and iced coffee." }
  - { name: Kota Tua, at: [-6.1343, 106.8128], note: "Colonial cafés and spiced egg-and-rice omelettes." }
  - { name: Menteng, at: [-6.192, 106.835], note: "Gado-gado, Padang dishes and dining in old villas." }
  - { name: Pecenongan, at: [-6.1655, 106.8265], only: dinner, note: "Seafood tents and thick sweet martabak." }
  - { name: Taman Mini, at: [-6.3025, 106.8952], only: lunch, note: "Regional dishes near the pavilions." }
dayTrips:
  - { name: Bogor Botanical Gardens, wiki: Bogor Botanical Gardens, at: [-6.5975, 106.799], mode: rail, travelMinutes: 85, minutes: 240, fare: 12000, fee: 25000, closed: [], note: "Giant trees and water lilies beside the presidential palace." }
  - { name: Pari Island, at: [-5.858, 106.618], mode: ferry, travelMinutes: 90, minutes: 270, fare: 400000, closed: [], note: "Shallow lagoons and bicycles in the Thousand Islands." }
  - { name: Bandung, wiki: Bandung, at: [-6.921, 107.61], mode: rail, travelMinutes: 100, minutes: 330, fare: 650000, fee: 0, closed: [], note: "Art deco streets in cooler air, by the Whoosh fast train." }
tips:
  - "Allow an hour for short drives at rush hour, or use the MRT and TransJakarta lanes."
  - "Take Bluebird taxis or book through Grab or Gojek."
  - "Buy a prepaid e-money card, since buses and some museums take no cash."
  - "Sudirman and Thamrin roads close to cars on Sunday mornings."
  - "Nearly every museum closes on Monday."
  - "Heavy rain can flood roads in January and February, so leave early for the airport."
