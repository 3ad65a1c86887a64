name: Porto
aliases: [Oporto]
country: PT
center: [41.147, -8.611]
timeZone: Europe/Lisbon
currency: EUR
airports: [OPO]
getAround: transit
base: { name: Baixa, at: [41.147, -8.611] }
costs: { lunch: 13, dinner: 26, transitRide: 1.4, taxiKm: 1, room: 115 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Ribeira, wiki: Ribeira Square, at: [41.1407, -8.613], area: Ribeira, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: true, note: "Tall tiled houses on the quay, where six-bridge boat trips depart." }
  - { name: Dom Luís I Bridge, wiki: Dom Luís I Bridge, at: [41.1399, -8.6094], area: Ribeira, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, note: "Cross on the top deck beside the metro, high above the Douro." }
  - { name: Gaia port lodges, at: [41.1372, -8.614], area: Gaia, kind: museum, minutes: 90, hours: "10:00-18:00", fee: 22, indoor: true, kids: false, note: "Tour the barrel cellars and compare ruby, tawny and white; book a house ahead." }
  - { name: Palácio da Bolsa, wiki: Palácio da Bolsa, at: [41.1414, -8.6157], area: Ribeira, kind: palace, minutes: 50, hours: "09:00-18:30", fee: 14, indoor: true, kids: false, note: "A guided visit to the exchange ends in the gilded Arab Room." }
  - { name: Clérigos Tower, wiki: Clérigos Church, at: [41.1457, -8.6146], area: Baixa, kind: viewpoint, minutes: 45, hours: "09:00-19:00", fee: 10, indoor: false, kids: false, note: "Climb 225 narrow steps up Nasoni's baroque bell tower." }
  - { name: São Bento Station, wiki: São Bento railway station, at: [41.1456, -8.6105], area: Baixa, kind: landmark, minutes: 20, fee: 0, indoor: true, kids: true, note: "Twenty thousand tiles show battles and harvests in the entrance hall." }
  - { name: Porto Cathedral, wiki: Porto Cathedral, at: [41.1428, -8.6112], area: Ribeira, kind: worship, minutes: 45, hours: "09:00-17:30", indoor: true, kids: false, note: "Romanesque fortress-church with a blue-tiled cloister." }
  - { name: Livraria Lello, wiki: Livraria Lello, at: [41.1469, -8.6149], area: Baixa, kind: landmark, minutes: 35, hours: "09:00-19:00", fee: 12, indoor: true, kids: true, best: morning, note: "Bookshop with a curling red stair; the timed ticket counts towards a book." }
  - { name: São Francisco Church, wiki: "Church of São Francisco (Porto)", at: [41.141, -8.6157], area: Ribeira, kind: worship, minutes: 40, hours: "09:00-19:00", indoor: true, kids: false, note: "Gothic walls smothered in gilded carving, with an ossuary below." }
  - { name: Bolhão Market, at: [41.1493, -8.607], area: Baixa, kind: market, minutes: 45, hours: "08:00-18:00", closed: [sun], fee: 0, indoor: false, kids: true, note: "Graze on cheese, tinned fish and fruit in the restored courtyard." }
  - { name: Serralves, wiki: Serralves, at: [41.1597, -8.6597], area: Boavista, kind: gallery, minutes: 160, hours: "10:00-19:00", fee: 24, indoor: false, kids: true, note: "Siza's art museum, a pink Art Deco villa and a treetop walk." }
  - { name: Jardim do Morro, at: [41.1372, -8.6092], area: Gaia, kind: viewpoint, minutes: 35, fee: 0, indoor: false, kids: false, best: sunset, note: "Grassy bank at the bridge's end, facing the old town and the sunset." }
  - { name: Crystal Palace Gardens, at: [41.1475, -8.6257], area: Massarelos, kind: garden, minutes: 60, hours: "08:00-19:00", fee: 0, indoor: false, kids: true, note: "Peacocks and terraces looking down the river to the sea." }
  - { name: Carmo Church, at: [41.1474, -8.6163], area: Baixa, kind: worship, minutes: 25, indoor: false, kids: false, note: "A great tiled side wall, and a metre-wide house between two churches." }
  - { name: Chapel of Souls, at: [41.1499, -8.6056], area: Baixa, kind: worship, minutes: 15, fee: 0, indoor: false, kids: false, note: "Wrapped in blue tiles on the Santa Catarina shopping street." }
  - { name: Foz do Douro, wiki: Foz do Douro, at: [41.1485, -8.673], area: Foz, kind: beach, minutes: 90, fee: 0, indoor: false, kids: true, best: sunset, note: "Ride tram 1 to the lighthouse pier and Atlantic promenade." }
  - { name: Casa da Música, wiki: Casa da Música, at: [41.1586, -8.6307], area: Boavista, kind: theatre, minutes: 60, indoor: true, kids: false, note: "Daily tours explore Koolhaas's faceted concert hall." }
foodAreas:
  - { name: the Baixa, at: [41.1475, -8.611], note: "Francesinhas and pork sandwiches." }
  - { name: Ribeira, at: [41.141, -8.614], note: "Octopus and cod; better value a lane back from the quay." }
  - { name: Cais de Gaia, at: [41.1375, -8.615], note: "A small food market and terraces facing Porto." }
  - { name: Cedofeita, at: [41.151, -8.618], note: "Petiscos and bakeries among galleries." }
  - { name: Foz, at: [41.151, -8.675], note: "Grilled fish with a sea view." }
dayTrips:
  - { name: Pinhão, wiki: Pinhão, at: [41.19, -7.545], mode: rail, travelMinutes: 140, minutes: 270, fare: 25, fee: 15, closed: [], note: "Riverside train into the Douro vineyards for a boat ride and a tasting." }
  - { name: Guimarães, wiki: Guimarães, at: [41.443, -8.293], mode: rail, travelMinutes: 75, minutes: 300, fare: 7, fee: 10, closed: [], note: "The first king's castle, a ducal palace and arcaded squares." }
  - { name: Braga, wiki: Braga, at: [41.55, -8.427], mode: rail, travelMinutes: 70, minutes: 330, fare: 7, fee: 0, closed: [], note: "The cathedral, then the zigzag stairs of Bom Jesus." }
tips:
  - "Each traveller needs their own Andante card, validated at every change."
  - "Metro line E reaches the airport in about half an hour on a Z4 ticket."
  - "Plan walks downhill to the river and take the funicular or metro back up."
  - "One francesinha can feed two."
  - "The Atlantic stays cold in summer, and winter is wet."
  - "The whole city is out all night for São João on 23 June."
