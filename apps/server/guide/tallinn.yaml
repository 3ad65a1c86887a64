name: Tallinn
country: EE
center: [59.4372, 24.7453]
timeZone: Europe/Tallinn
currency: EUR
airports: [TLL]
getAround: transit
base: { name: Old Town, at: [59.4372, 24.7453] }
costs: { lunch: 15, dinner: 32, transitRide: 2, taxiKm: 1, room: 110 }
meals: { lunch: "13:00", dinner: "19:00" }
sights:
  - { name: Town Hall Square, wiki: "Raekoja plats, Tallinn", at: [59.4373, 24.7453], area: Old Town, kind: square, minutes: 35, fee: 0, indoor: false, kids: true, note: "A Gothic town hall and a pharmacy trading since 1422." }
  - { name: Kohtuotsa viewpoint, at: [59.4378, 24.7421], area: Toompea, kind: viewpoint, minutes: 30, fee: 0, indoor: false, kids: true, best: sunset, note: "Red roofs, spires and the sea; Patkuli terrace is around the corner." }
  - { name: Alexander Nevsky Cathedral, wiki: "Alexander Nevsky Cathedral, Tallinn", at: [59.4357, 24.7393], area: Toompea, kind: worship, minutes: 25, hours: "08:00-18:00", fee: 0, indoor: true, kids: false, note: "Tsarist onion domes facing the pink parliament." }
  - { name: Seaplane Harbour, at: [59.4517, 24.7383], area: Kalamaja, kind: museum, minutes: 130, hours: "10:00-18:00", closed: [mon], fee: 22, indoor: true, kids: true, note: "Climb inside a 1930s submarine under concrete hangar domes." }
  - { name: Kiek in de Kök, wiki: "Kiek in de Kök, Tallinn", at: [59.4347, 24.7414], area: Toompea, kind: castle, minutes: 90, hours: "11:00-17:00", closed: [mon], indoor: true, kids: true, note: "A cannon tower, a wall walk and tunnels in the bastions." }
  - { name: Kadriorg Palace, wiki: Kadriorg Palace, at: [59.4385, 24.791], area: Kadriorg, kind: palace, minutes: 90, hours: "10:00-17:00", closed: [mon, tue], indoor: true, kids: false, note: "Peter the Great's stuccoed summer palace in a free park." }
  - { name: Kumu, wiki: "Kumu (museum)", at: [59.4364, 24.7964], area: Kadriorg, kind: gallery, minutes: 110, hours: "10:00-18:00", closed: [mon], fee: 16, indoor: true, kids: false, note: "Estonian art, including what was made under Soviet rule." }
  - { name: Telliskivi, at: [59.4398, 24.729], area: Kalamaja, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, note: "Railway works turned into studios, murals and a photography gallery." }
  - { name: St Olaf's Church, wiki: "St. Olaf's Church, Tallinn", at: [59.4413, 24.7478], area: Old Town, kind: viewpoint, minutes: 40, hours: "10:00-18:00", indoor: false, kids: false, months: [4, 5, 6, 7, 8, 9, 10], note: "A tight stair climbs to a ledge around the spire." }
  - { name: St Catherine's Passage, wiki: St. Catherine's Passage, at: [59.4377, 24.7485], area: Old Town, kind: street, minutes: 20, fee: 0, indoor: false, kids: false, note: "Glass and leather workshops opposite medieval tombstones." }
  - { name: Niguliste Museum, wiki: "St. Nicholas Church, Tallinn", at: [59.4359, 24.7426], area: Old Town, kind: museum, minutes: 55, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Notke's Dance of Death and a glass lift up the tower." }
  - { name: Viru Gate, at: [59.4366, 24.7503], area: Old Town, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "Twin towers by the flower stalls, with wool sellers along the wall." }
  - { name: Balti Jaam Market, at: [59.441, 24.735], area: Kalamaja, kind: market, minutes: 45, hours: "09:00-17:00", fee: 0, indoor: true, kids: true, note: "Black bread, street food and Soviet bric-a-brac." }
  - { name: Vabamu, wiki: Vabamu Museum of Occupations and Freedom, at: [59.4326, 24.7397], area: Toompea, kind: museum, minutes: 80, hours: "11:00-18:00", closed: [mon], indoor: true, kids: false, note: "Occupation and regained freedom, told through personal accounts." }
  - { name: Estonian Open Air Museum, wiki: Estonian Open Air Museum, at: [59.4314, 24.6381], area: Rocca al Mare, kind: museum, minutes: 150, hours: "10:00-17:00", indoor: false, kids: true, note: "Thatched farms and windmills in seaside woods." }
  - { name: Tallinn TV Tower, wiki: Tallinn TV Tower, at: [59.4712, 24.8875], area: Pirita, kind: viewpoint, minutes: 75, hours: "11:00-18:00", indoor: true, kids: true, note: "A deck at 170 metres and the story of its defence in 1991." }
foodAreas:
  - { name: the Old Town, at: [59.438, 24.747], note: "Elk soup and cellar restaurants off the main square." }
  - { name: Telliskivi, at: [59.4398, 24.729], note: "Casual kitchens in factory halls." }
  - { name: the Rotermann Quarter, at: [59.4385, 24.757], note: "Bakeries and bistros in limestone warehouses." }
  - { name: Kadriorg, at: [59.438, 24.781], note: "Cafés in wooden villas." }
  - { name: Noblessner, at: [59.4525, 24.729], note: "Harbour terraces and a brewery taproom." }
dayTrips:
  - { name: Lahemaa National Park, wiki: Lahemaa National Park, at: [59.513, 25.956], mode: car, travelMinutes: 60, minutes: 330, fare: 25, fee: 0, closed: [], note: "Viru bog boardwalk, Palmse manor and fishing villages." }
  - { name: Helsinki, wiki: Helsinki, at: [60.1699, 24.945], mode: ferry, travelMinutes: 135, minutes: 330, fare: 50, fee: 0, closed: [], note: "Cross the gulf for Senate Square and a sauna; bring your passport." }
  - { name: Haapsalu, wiki: Haapsalu, at: [58.947, 23.539], mode: bus, travelMinutes: 100, minutes: 270, fare: 22, closed: [], note: "A bishop's castle and a wooden seaside promenade." }
tips:
  - "Tap a bank card at the front door of buses and trams."
  - "The Old Town's cobbles are hard on heels and wheeled cases."
  - "Look for päevapraad, the cheap weekday lunch dish."
  - "Most museums close on Monday, and some on Tuesday in winter."
  - "Pedestrians must wear a reflector after dark."
  - "Cruise crowds leave the Old Town by about 16:00."
