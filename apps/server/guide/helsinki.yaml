name: Helsinki
aliases: [Helsingfors]
country: FI
center: [60.1699, 24.945]
timeZone: Europe/Helsinki
currency: EUR
airports: [HEL]
getAround: transit
base: { name: Kluuvi, at: [60.1695, 24.944] }
costs: { lunch: 16, dinner: 40, transitRide: 3.3, taxiKm: 1.6, room: 150 }
meals: { lunch: "11:30", dinner: "18:30" }
sights:
  - { name: Suomenlinna, wiki: Suomenlinna, at: [60.1454, 24.9881], area: Suomenlinna, kind: castle, minutes: 220, fee: 0, indoor: false, kids: true, ferry: true, note: "Ramparts, tunnels and cannon on islands 15 minutes from Market Square." }
  - { name: Helsinki Cathedral, wiki: Helsinki Cathedral, at: [60.1704, 24.9522], area: Kruununhaka, kind: worship, minutes: 35, hours: "12:00-18:00", indoor: true, kids: false, note: "White domes above the steps of Engel's Senate Square." }
  - { name: Temppeliaukio Church, wiki: Temppeliaukio Church, at: [60.173, 24.9252], area: Töölö, kind: worship, minutes: 30, fee: 8, indoor: true, kids: false, note: "Blasted out of bedrock under a copper disc; hours change around services." }
  - { name: Oodi Library, wiki: Helsinki Central Library Oodi, at: [60.1738, 24.9381], area: Kluuvi, kind: landmark, minutes: 45, hours: "10:00-20:00", fee: 0, indoor: true, kids: true, note: "Go up to the wave-roofed reading room and its balcony facing Parliament." }
  - { name: Market Square, wiki: "Market Square, Helsinki", at: [60.1675, 24.9535], area: Kruununhaka, kind: market, minutes: 35, hours: "08:00-16:00", fee: 0, indoor: false, kids: true, note: "Berries, fried vendace and coffee tents at the harbour." }
  - { name: Uspenski Cathedral, wiki: Uspenski Cathedral, at: [60.1686, 24.96], area: Kruununhaka, kind: worship, minutes: 25, closed: [mon], indoor: true, kids: false, note: "Red-brick Orthodox church with thirteen gold cupolas." }
  - { name: Ateneum, wiki: Ateneum, at: [60.17, 24.9441], area: Kluuvi, kind: gallery, minutes: 90, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Gallen-Kallela's Kalevala scenes and Schjerfbeck's portraits." }
  - { name: Löyly sauna, wiki: Löyly, at: [60.1518, 24.9303], area: Punavuori, kind: landmark, minutes: 120, hours: "13:00-21:00", indoor: true, kids: false, best: sunset, note: "Mixed wood-fired saunas with a ladder into the sea; book and bring swimwear." }
  - { name: Old Market Hall, wiki: "Old Market Hall, Helsinki", at: [60.1662, 24.9528], area: Kruununhaka, kind: market, minutes: 30, hours: "10:00-17:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "Salmon soup and rye pastries in wooden stalls from 1889." }
  - { name: Amos Rex, wiki: Amos Rex, at: [60.1706, 24.9365], area: Kluuvi, kind: gallery, minutes: 70, hours: "11:00-17:00", closed: [tue], indoor: true, kids: true, note: "Underground exhibitions beneath domes that children climb." }
  - { name: Esplanadi, wiki: Esplanadi, at: [60.1675, 24.9478], area: Kluuvi, kind: park, minutes: 25, fee: 0, indoor: false, kids: true, note: "Lime-tree promenade lined with Finnish design shops." }
  - { name: Sibelius Monument, wiki: "Sibelius Monument (Helsinki)", at: [60.182, 24.9134], area: Töölö, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, note: "Six hundred steel pipes in a seaside park." }
  - { name: Kiasma, wiki: Kiasma, at: [60.172, 24.9367], area: Kluuvi, kind: gallery, minutes: 80, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Contemporary art along Steven Holl's curving ramps." }
  - { name: Seurasaari, wiki: Seurasaari, at: [60.1835, 24.885], area: Seurasaari, kind: nature, minutes: 110, fee: 0, indoor: false, kids: true, note: "A footbridge leads to old farm buildings, open inside in summer." }
  - { name: Architecture and Design Museum, wiki: "Design Museum, Helsinki", at: [60.1631, 24.9465], area: Punavuori, kind: museum, minutes: 65, hours: "11:00-18:00", closed: [mon], indoor: true, kids: false, note: "Aalto, Marimekko and orange scissors." }
  - { name: Linnanmäki, wiki: Linnanmäki, at: [60.1883, 24.9403], area: Kallio, kind: amusement, minutes: 180, indoor: false, kids: true, months: [5, 6, 7, 8, 9], note: "Hilltop funfair with a wooden coaster from 1951." }
foodAreas:
  - { name: the South Harbour, at: [60.1665, 24.9525], only: lunch, note: "Salmon soup in the hall or the market tents." }
  - { name: Kamppi, at: [60.167, 24.935], note: "Lunch buffets and classic Finnish dining rooms." }
  - { name: Punavuori, at: [60.162, 24.939], note: "Small bistros and bakeries." }
  - { name: Kallio, at: [60.183, 24.952], note: "Cheaper kitchens north of Hakaniemi market." }
  - { name: Töölö, at: [60.178, 24.923], note: "Cinnamon buns and neighbourhood restaurants." }
dayTrips:
  - { name: Porvoo, wiki: Porvoo, at: [60.395, 25.66], mode: bus, travelMinutes: 60, minutes: 270, fare: 20, fee: 0, closed: [], note: "Red river warehouses and cobbled lanes of wooden houses." }
  - { name: Tallinn, wiki: Tallinn, at: [59.4372, 24.7453], mode: ferry, travelMinutes: 135, minutes: 330, fare: 50, fee: 0, closed: [], note: "Estonia's walled old town; bring your passport." }
  - { name: Nuuksio National Park, wiki: Nuuksio National Park, at: [60.31, 24.5], mode: bus, travelMinutes: 70, minutes: 270, fare: 9, fee: 0, closed: [], note: "Marked lake and forest trails with campfire shelters." }
tips:
  - "An HSL AB ticket covers trams, metro and the Suomenlinna ferry; the airport needs ABC."
  - "Shower before a sauna and sit on a towel."
  - "Weekday lunch buffets cost about half as much as dinner."
  - "Tipping is not expected."
  - "Much of the city closes for Midsummer weekend."
  - "Winter pavements are icy, and December has about six hours of daylight."
