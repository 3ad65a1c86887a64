name: Reykjavík
aliases: [Reykjavik]
country: IS
center: [64.1466, -21.935]
timeZone: Atlantic/Reykjavik
currency: ISK
airports: [KEF, RKV]
getAround: transit
base: { name: Miðborg, at: [64.146, -21.933] }
costs: { lunch: 3500, dinner: 7500, transitRide: 690, taxiKm: 400, room: 30000 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Hallgrímskirkja, wiki: Hallgrímskirkja, at: [64.1419, -21.9267], area: Miðborg, kind: worship, minutes: 45, hours: "10:00-16:30", fee: 1500, indoor: true, kids: true, note: "The nave is free; the ticket is for the lift up the basalt-like tower." }
  - { name: Harpa, wiki: "Harpa (concert hall)", at: [64.1503, -21.9325], area: Old Harbour, kind: theatre, minutes: 35, hours: "10:00-18:00", fee: 0, indoor: true, kids: false, note: "Wander the foyers behind a honeycomb of coloured glass." }
  - { name: Perlan, wiki: Perlan, at: [64.1292, -21.919], area: Öskjuhlíð, kind: museum, minutes: 120, hours: "09:00-21:00", indoor: true, kids: true, note: "A man-made ice cave, an aurora film and a deck on hot-water tanks." }
  - { name: Whale watching, at: [64.1515, -21.944], area: Old Harbour, kind: nature, minutes: 200, fee: 14000, indoor: false, kids: true, note: "Three-hour boats from the Old Harbour seek minke and humpback whales." }
  - { name: Sun Voyager, wiki: Sun Voyager, at: [64.1476, -21.9223], area: Miðborg, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, best: sunset, note: "A steel dream boat pointing across the bay towards Mount Esja." }
  - { name: National Museum of Iceland, wiki: National Museum of Iceland, at: [64.1417, -21.9486], area: Tjörnin, kind: museum, minutes: 90, hours: "10:00-17:00", indoor: true, kids: true, note: "From a tiny bronze Thor to a carved medieval church door." }
  - { name: Laugavegur, wiki: "Laugavegur (Reykjavík)", at: [64.1452, -21.928], area: Miðborg, kind: street, minutes: 55, fee: 0, indoor: false, kids: false, note: "Wool shops, murals and the turning into the rainbow street." }
  - { name: Sky Lagoon, wiki: Sky Lagoon, at: [64.1165, -21.9465], area: Kársnes, kind: landmark, minutes: 150, hours: "11:00-21:00", fee: 14000, indoor: false, kids: false, best: sunset, note: "Geothermal pool with an ocean edge and sauna; ages 12 and up." }
  - { name: Settlement Exhibition, wiki: The Settlement Exhibition, at: [64.1474, -21.9427], area: Tjörnin, kind: museum, minutes: 50, hours: "10:00-17:00", indoor: true, kids: true, note: "A tenth-century longhouse, preserved where it was dug up." }
  - { name: Tjörnin, wiki: Tjörnin, at: [64.144, -21.942], area: Tjörnin, kind: park, minutes: 30, fee: 0, indoor: false, kids: true, note: "Swans and eiders on the pond; City Hall has a relief map of Iceland." }
  - { name: Laugardalslaug, wiki: Laugardalslaug, at: [64.146, -21.88], area: Laugardalur, kind: landmark, minutes: 100, hours: "08:00-21:00", indoor: false, kids: true, note: "The big public pool, with hot tubs and a slide at local prices." }
  - { name: Árbær Open Air Museum, wiki: Árbæjarsafn, at: [64.1185, -21.8175], area: Árbær, kind: museum, minutes: 90, hours: "13:00-17:00", indoor: false, kids: true, note: "Turf houses and old town homes on a former farm." }
  - { name: Grótta, at: [64.1644, -22.0219], area: Seltjarnarnes, kind: nature, minutes: 55, fee: 0, indoor: false, kids: false, best: sunset, note: "Lighthouse shore for seabirds and auroras; the causeway floods at high tide." }
  - { name: Maritime Museum, wiki: Reykjavík Maritime Museum, at: [64.1532, -21.9492], area: Old Harbour, kind: museum, minutes: 60, hours: "10:00-17:00", indoor: true, kids: true, note: "How cod built the town, with a Cod Wars patrol ship outside." }
  - { name: Whales of Iceland, at: [64.1555, -21.949], area: Old Harbour, kind: museum, minutes: 55, hours: "10:00-17:00", indoor: true, kids: true, note: "Walk under 23 life-size whale models." }
  - { name: Hafnarhús, wiki: Reykjavík Art Museum, at: [64.1492, -21.941], area: Old Harbour, kind: gallery, minutes: 55, hours: "10:00-17:00", indoor: true, kids: false, note: "Erró's pop collages and new Icelandic art in a warehouse." }
foodAreas:
  - { name: the Laugavegur area, at: [64.1455, -21.929], note: "Lamb soup, fish pans and bakeries." }
  - { name: the Old Harbour, at: [64.151, -21.944], note: "Langoustine soup and fish and chips." }
  - { name: Grandi, at: [64.155, -21.948], note: "A food hall and ice cream in fishing sheds." }
  - { name: Hlemmur, at: [64.1433, -21.915], note: "Food counters in the former bus station." }
  - { name: Kvosin, at: [64.1475, -21.939], note: "Hot dogs and seafood restaurants in the oldest streets." }
dayTrips:
  - { name: Golden Circle, wiki: Geysir, at: [64.3137, -20.2995], mode: bus, travelMinutes: 100, minutes: 300, fare: 12000, fee: 0, closed: [], essential: true, note: "Þingvellir's rift, the Strokkur geyser and Gullfoss in one loop." }
  - { name: Blue Lagoon, wiki: "Blue Lagoon (geothermal spa)", at: [63.88, -22.449], mode: bus, travelMinutes: 50, minutes: 210, fare: 8000, fee: 13000, closed: [], note: "Milky geothermal pool in lava; book, and check for volcanic closures." }
  - { name: South Coast, wiki: Skógafoss, at: [63.5321, -19.5113], mode: bus, travelMinutes: 140, minutes: 300, fare: 17000, fee: 0, closed: [], note: "Seljalandsfoss, Skógafoss and black beaches; stay far back from the waves." }
dayTripSights:
  - { name: Gullfoss, wiki: "Gullfoss", at: [64.3271, -20.1199], area: Golden Circle, kind: nature, minutes: 50, fee: 0, indoor: false, kids: true, note: "A glacial river drops in two steps into a gorge; the spray ices the path in winter." }
  - { name: Geysir, wiki: "Geysir", at: [64.3137, -20.2995], area: Golden Circle, kind: landmark, minutes: 45, fee: 0, indoor: false, kids: true, note: "Strokkur erupts every few minutes; stand upwind." }
  - { name: Þingvellir, wiki: "Þingvellir", at: [64.2559, -21.1299], area: Golden Circle, kind: nature, minutes: 75, fee: 0, best: morning, indoor: false, kids: true, note: "Walk down the rift to the rock where the old parliament met." }
  - { name: Skógafoss, wiki: "Skógafoss", at: [63.5321, -19.5113], area: South Coast, kind: landmark, minutes: 55, fee: 0, indoor: false, kids: true, note: "A sixty-metre curtain of water, with stairs to the top." }
  - { name: Seljalandsfoss, wiki: "Seljalandsfoss", at: [63.6156, -19.9886], area: South Coast, kind: nature, minutes: 40, fee: 0, best: morning, indoor: false, kids: true, note: "A path goes behind the fall, unless it is iced; wear waterproofs." }
  - { name: Reynisfjara, wiki: "Reynisfjara", at: [63.4044, -19.0445], area: South Coast, kind: beach, minutes: 45, fee: 0, indoor: false, kids: false, note: "Black sand and basalt columns; obey the warning lights, as sudden waves kill." }
tips:
  - "Keflavík airport is 45 minutes away, and coaches cost far less than taxis."
  - "Wash without a swimsuit before entering any pool."
  - "Check road.is and vedur.is before driving out of town."
  - "Auroras need dark, clear skies, from September to early April."
  - "Cold tap water is excellent; the hot smells of sulphur."
  - "Cards are taken everywhere and nobody tips."
