name: Brisbane
country: AU
center: [-27.4698, 153.0251]
timeZone: Australia/Brisbane
currency: AUD
airports: [BNE]
getAround: transit
base: { name: City Centre, at: [-27.47, 153.025] }
costs: { lunch: 25, dinner: 52, transitRide: 0.5, taxiKm: 2.4, room: 230 }
meals: { lunch: "12:30", dinner: "18:30" }
sights:
  - { name: South Bank Parklands, wiki: South Bank Parklands, at: [-27.4785, 153.023], area: South Bank, kind: park, minutes: 105, fee: 0, indoor: false, kids: true, note: "A free lagoon beach and a bougainvillea walk beside the river." }
  - { name: Lone Pine Koala Sanctuary, wiki: Lone Pine Koala Sanctuary, at: [-27.5333, 152.9688], area: Fig Tree Pocket, kind: zoo, minutes: 180, hours: "09:00-17:00", indoor: false, kids: true, best: morning, note: "Koalas, platypuses and kangaroos that you can feed." }
  - { name: Gallery of Modern Art, wiki: "Gallery of Modern Art, Brisbane", at: [-27.4706, 153.017], area: South Bank, kind: gallery, minutes: 100, hours: "10:00-17:00", fee: 0, indoor: true, kids: true, note: "Asia-Pacific contemporary art and a children's centre." }
  - { name: Mount Coot-tha Lookout, at: [-27.485, 152.9592], area: Mount Coot-tha, kind: viewpoint, minutes: 35, fee: 0, indoor: false, kids: false, best: sunset, note: "The river's bends, the skyline and Moreton Bay in one view." }
  - { name: Story Bridge, wiki: Story Bridge, at: [-27.4635, 153.0358], area: Kangaroo Point, kind: landmark, minutes: 40, fee: 0, indoor: false, kids: false, note: "Cross on the free footway, then take the lift to Howard Smith Wharves." }
  - { name: Kangaroo Point Cliffs, wiki: Kangaroo Point Cliffs, at: [-27.4775, 153.0343], area: Kangaroo Point, kind: viewpoint, minutes: 45, fee: 0, indoor: false, kids: false, best: sunset, note: "Climbers scale old quarry walls opposite the skyline." }
  - { name: City Botanic Gardens, wiki: City Botanic Gardens, at: [-27.4753, 153.03], area: City Centre, kind: garden, minutes: 55, fee: 0, indoor: false, kids: true, note: "Old figs, a bamboo grove and water dragons." }
  - { name: Museum of Brisbane, wiki: Museum of Brisbane, at: [-27.4689, 153.0236], area: City Centre, kind: museum, minutes: 65, hours: "10:00-17:00", fee: 0, indoor: true, kids: true, note: "On top of City Hall; book the free ride up the clock tower." }
  - { name: Queensland Museum, wiki: Queensland Museum, at: [-27.4727, 153.0182], area: South Bank, kind: museum, minutes: 95, hours: "09:30-16:00", fee: 0, indoor: true, kids: true, note: "Local dinosaurs and the only surviving German A7V tank." }
  - { name: Queensland Art Gallery, wiki: Queensland Art Gallery, at: [-27.4724, 153.0188], area: South Bank, kind: gallery, minutes: 65, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "Australian and Aboriginal painting around an indoor water mall." }
  - { name: Mount Coot-tha Botanic Gardens, wiki: "Brisbane Botanic Gardens, Mount Coot-tha", at: [-27.476, 152.976], area: Mount Coot-tha, kind: garden, minutes: 90, hours: "08:00-17:00", fee: 0, indoor: false, kids: true, note: "Rainforest, bonsai and a Japanese garden." }
  - { name: New Farm Park, wiki: New Farm Park, at: [-27.4695, 153.0515], area: New Farm, kind: park, minutes: 60, fee: 0, indoor: false, kids: true, note: "Come by CityCat for the fig-tree playground and spring jacarandas." }
  - { name: Brisbane Powerhouse, wiki: Brisbane Powerhouse, at: [-27.468, 153.054], area: New Farm, kind: theatre, minutes: 35, closed: [mon], fee: 0, indoor: true, kids: false, note: "A tram power station turned arts centre, graffiti intact." }
  - { name: Roma Street Parkland, wiki: Roma Street Parkland, at: [-27.4625, 153.019], area: City Centre, kind: garden, minutes: 55, fee: 0, indoor: false, kids: true, note: "Subtropical flower displays and a fern gully boardwalk." }
  - { name: Eat Street Northshore, at: [-27.4435, 153.08], area: Hamilton, kind: market, minutes: 105, hours: "16:00-21:00", closed: [mon, tue, wed, thu], indoor: false, kids: true, best: evening, note: "A weekend night market of shipping-container kitchens and stages." }
  - { name: St John's Cathedral, wiki: "St John's Cathedral (Brisbane)", at: [-27.464, 153.03], area: City Centre, kind: worship, minutes: 25, hours: "09:30-16:30", fee: 0, indoor: true, kids: false, note: "Stone-vaulted Gothic, completed only in 2009." }
foodAreas:
  - { name: South Bank, at: [-27.479, 153.0215], note: "Terraces along Little Stanley Street." }
  - { name: Howard Smith Wharves, at: [-27.462, 153.036], note: "Beer and fish under the bridge." }
  - { name: Fortitude Valley, at: [-27.457, 153.039], note: "James Street's restaurants and Chinatown." }
  - { name: West End, at: [-27.4805, 153.012], note: "Greek and Vietnamese food on Boundary Street." }
  - { name: Paddington, at: [-27.46, 153.001], note: "Cafés in timber cottages, towards Mount Coot-tha." }
dayTrips:
  - { name: North Stradbroke Island, wiki: North Stradbroke Island, at: [-27.435, 153.543], mode: ferry, travelMinutes: 135, minutes: 300, fare: 30, fee: 0, closed: [], note: "Point Lookout's gorge walk, with turtles and winter whales." }
  - { name: Moreton Island, wiki: Tangalooma, at: [-27.178, 153.373], mode: ferry, travelMinutes: 90, minutes: 330, fare: 100, fee: 0, closed: [], note: "Snorkel over the Tangalooma wrecks." }
  - { name: Australia Zoo, wiki: Australia Zoo, at: [-26.836, 152.961], mode: car, travelMinutes: 70, minutes: 330, fare: 35, fee: 75, closed: [], note: "The Irwin family's zoo and its crocodile show." }
  - { name: Gold Coast, wiki: "Surfers Paradise, Queensland", at: [-28.002, 153.43], mode: rail, travelMinutes: 105, minutes: 300, fare: 1, fee: 0, closed: [], note: "Train and tram to patrolled surf beaches." }
tips:
  - "Buses, trains and CityCat ferries cost 50 cents a trip, but the Airtrain is priced separately."
  - "Ride the CityCat from South Bank to Hamilton as a river tour."
  - "Queensland has no daylight saving, so it is an hour behind Sydney in summer."
  - "Walk early from December to March, before the humidity and storms build."
  - "Cafés open at dawn and many kitchens close by 21:00."
  - "Do not swim in the river, which has bull sharks."
