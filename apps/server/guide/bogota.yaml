name: Bogotá
aliases: [Bogota]
country: CO
center: [4.5981, -74.076]
timeZone: America/Bogota
currency: COP
airports: [BOG]
highAltitude: true
getAround: taxi
base: { name: Chapinero, at: [4.649, -74.059] }
costs: { lunch: 35000, dinner: 80000, transitRide: 3500, taxiKm: 2500, room: 300000 }
meals: { lunch: "12:30", dinner: "19:30" }
sights:
  - { name: Gold Museum, wiki: Museo del Oro, at: [4.6019, -74.072], area: La Candelaria, kind: museum, minutes: 120, hours: "10:00-17:00", closed: [mon], indoor: true, kids: true, note: "Find the tiny Muisca raft behind the legend of El Dorado." }
  - { name: Monserrate, wiki: Monserrate, at: [4.6057, -74.0555], area: Monserrate, kind: viewpoint, minutes: 135, hours: "07:00-17:00", indoor: false, kids: true, best: morning, note: "A cable car or funicular to a shrine at 3,152 m; clearest early." }
  - { name: Botero Museum, wiki: Museo Botero, at: [4.5967, -74.0732], area: La Candelaria, kind: gallery, minutes: 75, hours: "10:00-17:00", closed: [tue], fee: 0, indoor: true, kids: false, note: "Botero's own work and his Picassos and Monets, round a colonial patio." }
  - { name: Plaza de Bolívar, wiki: "Plaza de Bolívar, Bogotá", at: [4.5981, -74.076], area: La Candelaria, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "The cathedral, Capitol and Palace of Justice face one another." }
  - { name: Chorro de Quevedo, wiki: Chorro de Quevedo, at: [4.5972, -74.0697], area: La Candelaria, kind: square, minutes: 45, fee: 0, indoor: false, kids: false, note: "The reputed founding spot, with a mural-covered alley of chicha bars." }
  - { name: National Museum of Colombia, wiki: Colombian National Museum, at: [4.6155, -74.069], area: Centro Internacional, kind: museum, minutes: 105, hours: "09:00-17:00", closed: [mon], indoor: true, kids: false, note: "History and art in the cells of a former prison." }
  - { name: Paloquemao Market, at: [4.616, -74.084], area: Paloquemao, kind: market, minutes: 75, hours: "06:00-14:00", fee: 0, indoor: true, kids: true, best: morning, note: "Taste lulo, guanábana and granadilla; the flower sellers pack up early." }
  - { name: Usaquén, wiki: Usaquén, at: [4.695, -74.0305], area: Usaquén, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: true, note: "A colonial village square, best during the Sunday craft market." }
  - { name: Museo Santa Clara, at: [4.5968, -74.0775], area: La Candelaria, kind: museum, minutes: 35, hours: "10:00-16:00", closed: [mon], indoor: true, kids: false, note: "A convent church covered with paintings and gilded flowers." }
  - { name: Botanical Garden, wiki: Bogotá Botanical Garden, at: [4.668, -74.1], area: Salitre, kind: garden, minutes: 105, hours: "09:00-17:00", closed: [mon], indoor: false, kids: true, note: "Wax palms, páramo plants and linked tropical glasshouses." }
  - { name: Quinta de Bolívar, wiki: Quinta de Bolívar, at: [4.6026, -74.0628], area: Monserrate, kind: museum, minutes: 45, hours: "09:00-17:00", closed: [mon], indoor: false, kids: false, note: "The Liberator's villa and garden, near the cable car." }
  - { name: Casa de Moneda, wiki: Casa de Moneda de Colombia, at: [4.597, -74.0738], area: La Candelaria, kind: museum, minutes: 40, hours: "10:00-17:00", closed: [tue], fee: 0, indoor: true, kids: false, note: "Coin presses in the colonial mint, joined to the Botero Museum." }
  - { name: Church of San Francisco, wiki: "Church of San Francisco, Bogotá", at: [4.6018, -74.0733], area: La Candelaria, kind: worship, minutes: 20, fee: 0, indoor: true, kids: false, note: "The city's oldest surviving church, with a wraparound gilt altarpiece." }
  - { name: Simón Bolívar Park, wiki: Simón Bolívar Park, at: [4.658, -74.0935], area: Salitre, kind: park, minutes: 70, hours: "06:00-18:00", fee: 0, indoor: false, kids: true, note: "A boating lake and lawns that fill with kites in August." }
  - { name: Museum of Modern Art, wiki: Bogotá Museum of Modern Art, at: [4.6102, -74.0695], area: Centro Internacional, kind: gallery, minutes: 60, hours: "12:00-17:00", closed: [mon], indoor: true, kids: false, note: "Changing Colombian shows in a brick building by Rogelio Salmona." }
  - { name: Maloka, wiki: Maloka Museum, at: [4.6555, -74.1095], area: Salitre, kind: museum, minutes: 120, hours: "10:00-17:00", closed: [mon, tue], indoor: true, kids: true, note: "A hands-on science centre with a dome cinema." }
foodAreas:
  - { name: La Candelaria, at: [4.5985, -74.0735], only: lunch, note: "Ajiaco, tamales and hot chocolate with cheese." }
  - { name: Zona G, at: [4.6525, -74.056], note: "The main cluster of chef-run restaurants." }
  - { name: La Macarena, at: [4.614, -74.066], note: "Small bistros behind the bullring." }
  - { name: Usaquén, at: [4.695, -74.0305], note: "Patios and grills around the square." }
  - { name: Paloquemao Market, at: [4.616, -74.084], only: lunch, note: "Roast pork, soups and fresh juice." }
  - { name: Zona T, at: [4.6675, -74.0535], only: dinner, note: "Pedestrian streets of restaurants and bars." }
dayTrips:
  - { name: Zipaquirá Salt Cathedral, wiki: Salt Cathedral of Zipaquirá, at: [5.0188, -74.0093], mode: bus, travelMinutes: 90, minutes: 210, fare: 20000, fee: 125000, closed: [], note: "A church carved deep inside a salt mine." }
  - { name: Lake Guatavita, wiki: Lake Guatavita, at: [4.9775, -73.775], mode: car, travelMinutes: 105, minutes: 180, fare: 160000, closed: [mon], note: "A guided climb to the round lake of Muisca gold offerings." }
  - { name: La Chorrera, at: [4.601, -73.96], mode: car, travelMinutes: 80, minutes: 270, fare: 130000, closed: [], note: "A cloud-forest hike to the country's tallest waterfall." }
tips:
  - "The city is at 2,640 m, so leave Monserrate until your second day."
  - "Order cars by app instead of hailing them, and keep phones out of sight in the street."
  - "Never leave a drink unattended or accept one from a stranger."
  - "Main avenues are given over to cyclists on Sunday until 14:00."
  - "Carry a jacket and umbrella in every month."
  - "See La Candelaria by day and take a car there or back after dark."
