name: Zanzibar City
aliases: [Zanzibar, Stone Town]
country: TZ
center: [-6.1622, 39.1921]
timeZone: Africa/Dar_es_Salaam
currency: USD
airports: [ZNZ]
getAround: taxi
base: { name: Stone Town, at: [-6.1625, 39.1895] }
costs: { lunch: 9, dinner: 18, transitRide: 0.3, taxiKm: 1.5, room: 95 }
meals: { lunch: "13:00", dinner: "19:30" }
sights:
  - { name: Stone Town Lanes, wiki: Stone Town, at: [-6.1622, 39.1915], area: Stone Town, kind: neighbourhood, minutes: 105, fee: 0, indoor: false, kids: false, best: morning, note: "Look for brass-studded doors and stop for coffee at Jaws Corner." }
  - { name: Slave Market Memorial and Cathedral, wiki: "Christ Church, Zanzibar", at: [-6.1629, 39.1926], area: Stone Town, kind: museum, minutes: 70, hours: "09:00-17:00", indoor: true, kids: false, note: "An exhibition, cellars and a cathedral on the site of the slave market." }
  - { name: Forodhani Gardens, wiki: Forodhani Gardens, at: [-6.1607, 39.1889], area: Seafront, kind: market, minutes: 60, fee: 0, indoor: false, kids: true, best: evening, note: "Boys dive from the sea wall at dusk as the food stalls light up." }
  - { name: Old Fort, wiki: Old Fort of Zanzibar, at: [-6.1614, 39.1893], area: Seafront, kind: castle, minutes: 30, hours: "09:00-18:00", fee: 0, indoor: false, kids: true, note: "Omani walls enclosing craft stalls and an open-air theatre." }
  - { name: Prison Island, wiki: Changuu, at: [-6.119, 39.166], area: Offshore Islands, kind: nature, minutes: 180, hours: "09:00-16:00", indoor: false, kids: true, ferry: true, note: "Giant Aldabra tortoises, half an hour out by wooden boat." }
  - { name: Darajani Market, wiki: Darajani Market, at: [-6.162, 39.194], area: Stone Town, kind: market, minutes: 45, hours: "07:00-17:00", fee: 0, indoor: false, kids: false, best: morning, note: "Fish auctions, dates and spices; ask before photographing." }
  - { name: Kizimbani Spice Farms, at: [-6.088, 39.265], area: Kizimbani, kind: garden, minutes: 135, hours: "09:00-16:00", indoor: false, kids: true, note: "Guides have you smell and taste clove, nutmeg and vanilla on the plant." }
  - { name: Nakupenda Sandbank, at: [-6.153, 39.155], area: Offshore Islands, kind: beach, minutes: 210, indoor: false, kids: true, ferry: true, note: "A bar of white sand that shows at low tide; there is no natural shade." }
  - { name: Old Dispensary, wiki: "Old Dispensary (Zanzibar)", at: [-6.1583, 39.1927], area: Seafront, kind: landmark, minutes: 20, indoor: false, kids: false, note: "Tiers of carved Indian balconies facing the port." }
  - { name: Freddie Mercury Museum, at: [-6.1622, 39.1878], area: Stone Town, kind: museum, minutes: 30, hours: "10:00-18:00", indoor: true, kids: false, note: "Photographs and lyrics recalling the singer's Zanzibar childhood." }
  - { name: Hamamni Persian Baths, wiki: Hamamni Persian Baths, at: [-6.1623, 39.191], area: Stone Town, kind: landmark, minutes: 20, hours: "10:00-16:00", indoor: true, kids: false, note: "Dry domed bathing rooms built for Sultan Barghash." }
  - { name: Mtoni Palace Ruins, at: [-6.136, 39.213], area: Mtoni, kind: ruins, minutes: 45, hours: "09:00-17:00", indoor: false, kids: false, note: "The courtyard and baths where Princess Salme grew up." }
  - { name: Maruhubi Palace Ruins, at: [-6.145, 39.209], area: Mtoni, kind: ruins, minutes: 35, hours: "09:00-17:00", indoor: false, kids: false, note: "Columns and lily ponds of a harem palace burnt in 1899." }
  - { name: St. Joseph's Cathedral, wiki: "St. Joseph's Cathedral, Zanzibar", at: [-6.1628, 39.189], area: Stone Town, kind: worship, minutes: 15, fee: 0, indoor: false, kids: false, note: "Twin French spires that vanish once you are in the lanes; open around Mass." }
  - { name: Princess Salme Museum, at: [-6.1605, 39.1918], area: Stone Town, kind: museum, minutes: 30, indoor: true, kids: false, note: "One room on the sultan's daughter who eloped to Hamburg and wrote a memoir." }
  - { name: Chumbe Island, wiki: Chumbe Island, at: [-6.279, 39.1775], area: Offshore Islands, kind: nature, minutes: 420, indoor: false, kids: false, ferry: true, note: "A protected reef and lighthouse; day places are few and must be booked." }
  - { name: Shangani Beach, at: [-6.163, 39.1862], area: Seafront, kind: beach, minutes: 40, fee: 0, indoor: false, kids: false, best: sunset, note: "Football on the sand as dhows sail past the point." }
foodAreas:
  - { name: Forodhani Gardens, at: [-6.1607, 39.1889], only: dinner, note: "Zanzibar pizza, urojo soup and cane juice; choose food cooked fresh." }
  - { name: Shangani, at: [-6.163, 39.187], note: "Seafood on terraces over the water." }
  - { name: Hurumzi, at: [-6.1605, 39.1915], note: "Swahili menus on rooftops; reserve for sunset." }
  - { name: Mkunazini, at: [-6.163, 39.192], note: "Canteens for biryani, pilau and octopus curry." }
  - { name: Malindi, at: [-6.158, 39.1945], only: lunch, note: "Chapati and fish near the port." }
dayTrips:
  - { name: Jozani Forest, wiki: Jozani-Chwaka Bay National Park, at: [-6.26, 39.415], mode: car, travelMinutes: 50, minutes: 150, fare: 30, fee: 12, closed: [], note: "Red colobus monkeys and a mangrove boardwalk." }
  - { name: Nungwi, wiki: Nungwi, at: [-5.726, 39.296], mode: car, travelMinutes: 80, minutes: 300, fare: 45, fee: 0, closed: [], note: "Dhow builders and a beach that is swimmable at any tide." }
  - { name: Paje, wiki: "Paje, Zanzibar", at: [-6.266, 39.534], mode: car, travelMinutes: 70, minutes: 300, fare: 40, fee: 0, closed: [], note: "A shallow kitesurfing lagoon; check the tide first." }
tips:
  - "Visitors must buy Zanzibar's own travel insurance online, whatever other cover they hold."
  - "Cover shoulders and knees in town, and do not eat in the street by day during Ramadan."
  - "Carry shillings, as cards often draw a surcharge and cash machines are scarce outside town."
  - "Check tide tables before booking a sandbank or an east-coast beach."
  - "The long rains from late March to May close some hotels."
  - "Ask a travel clinic about malaria, and use repellent from dusk."
