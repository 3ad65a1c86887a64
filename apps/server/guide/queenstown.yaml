name: Queenstown
aliases: [Tāhuna]
country: NZ
center: [-45.0312, 168.6626]
timeZone: Pacific/Auckland
currency: NZD
airports: [ZQN]
getAround: car
base: { name: Town Centre, at: [-45.0318, 168.661] }
costs: { lunch: 28, dinner: 62, transitRide: 2.5, taxiKm: 4, room: 330 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Skyline Gondola, wiki: Skyline Queenstown, at: [-45.027, 168.65], area: Bob's Peak, kind: viewpoint, minutes: 135, hours: "10:00-20:00", indoor: false, kids: true, best: sunset, note: "Ride up for the lake and the Remarkables, and race the luge at the top." }
  - { name: TSS Earnslaw, wiki: TSS Earnslaw, at: [-45.0333, 168.658], area: Town Centre, kind: landmark, minutes: 105, indoor: false, kids: true, note: "A 1912 steamer with an open engine room; laid up for a spell each winter." }
  - { name: Arrowtown, wiki: Arrowtown, at: [-44.9385, 168.833], area: Arrowtown, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: true, note: "A gold-rush main street, with golden trees in April." }
  - { name: Shotover Jet, at: [-44.9875, 168.6715], area: Arthurs Point, kind: amusement, minutes: 60, hours: "09:00-16:00", indoor: false, kids: true, note: "A jet boat skims the canyon walls; children must be a metre tall." }
  - { name: Queenstown Gardens, wiki: Queenstown Gardens, at: [-45.037, 168.661], area: Town Centre, kind: garden, minutes: 55, fee: 0, indoor: false, kids: true, note: "A lakeside loop past roses, sequoias and a disc golf course." }
  - { name: Kawarau Bridge, wiki: Kawarau Gorge Suspension Bridge, at: [-45.0089, 168.8997], area: Gibbston, kind: landmark, minutes: 55, hours: "09:30-16:30", fee: 0, indoor: false, kids: true, note: "The first commercial bungy site; watching is free." }
  - { name: Queenstown Hill, wiki: Queenstown Hill, at: [-45.02, 168.675], area: Town Centre, kind: nature, minutes: 150, fee: 0, indoor: false, kids: false, best: morning, note: "A steady climb through pines to the Basket of Dreams sculpture." }
  - { name: Kiwi Park, at: [-45.0285, 168.6555], area: Bob's Peak, kind: zoo, minutes: 85, hours: "09:30-17:00", indoor: false, kids: true, note: "Time your visit for a kiwi feeding in the dark houses." }
  - { name: Onsen Hot Pools, at: [-44.9845, 168.679], area: Arthurs Point, kind: landmark, minutes: 75, hours: "09:00-22:00", indoor: false, kids: false, note: "Private cedar tubs above the Shotover; book weeks ahead." }
  - { name: Arrowtown Chinese Settlement, wiki: Arrowtown Chinese Settlement, at: [-44.9375, 168.8285], area: Arrowtown, kind: ruins, minutes: 35, fee: 0, indoor: false, kids: true, note: "Restored huts of the miners who came in the 1860s." }
  - { name: Bob's Cove, at: [-45.072, 168.511], area: Glenorchy Road, kind: nature, minutes: 80, fee: 0, indoor: false, kids: true, note: "A short forest track to a green bay, a lime kiln and a lookout." }
  - { name: Lake Hayes, wiki: Lake Hayes, at: [-44.98, 168.81], area: Arrowtown, kind: nature, minutes: 120, fee: 0, indoor: false, kids: false, best: morning, note: "An 8 km loop, with mountain reflections on still mornings." }
  - { name: Gibbston Wineries, wiki: Gibbston, at: [-45.012, 168.916], area: Gibbston, kind: landmark, minutes: 135, hours: "10:00-17:00", indoor: false, kids: false, note: "Pinot noir cellar doors linked by a riverside cycle trail." }
  - { name: Moke Lake, wiki: Moke Lake, at: [-45.002, 168.565], area: Glenorchy Road, kind: nature, minutes: 120, fee: 0, indoor: false, kids: true, note: "A tussock loop round a quiet lake, up a gravel road." }
  - { name: Lakes District Museum, wiki: Lakes District Museum, at: [-44.9387, 168.8345], area: Arrowtown, kind: museum, minutes: 50, hours: "09:00-16:00", indoor: true, kids: true, note: "Goldfield history, and pans for hire to try in the river." }
  - { name: Coronet Peak, wiki: Coronet Peak, at: [-44.927, 168.736], area: Coronet Peak, kind: nature, minutes: 300, hours: "09:00-16:00", indoor: false, kids: true, months: [6, 7, 8, 9], note: "The nearest ski field; take the ski bus or carry chains." }
  - { name: Ben Lomond Track, wiki: "Ben Lomond (Otago)", at: [-45.007, 168.617], area: Bob's Peak, kind: nature, minutes: 390, fee: 0, indoor: false, kids: false, best: morning, months: [12, 1, 2, 3, 4], note: "A hard alpine day from the gondola to 1,748 m; only in settled weather." }
foodAreas:
  - { name: the Town Centre, at: [-45.0318, 168.6605], note: "Burgers, pies and lamb in the lanes off the Mall." }
  - { name: Steamer Wharf, at: [-45.0335, 168.657], note: "Lakeside tables and heaters." }
  - { name: Arrowtown, at: [-44.9385, 168.833], note: "Bakeries and bistros in miners' cottages." }
  - { name: Gibbston, at: [-45.012, 168.916], only: lunch, note: "Winery platters and cheese." }
  - { name: Arthurs Point, at: [-44.985, 168.675], note: "Brewery and pub meals by the river." }
  - { name: Frankton, at: [-45.018, 168.718], note: "Marina cafés on the way to the airport." }
dayTrips:
  - { name: Milford Sound, wiki: Milford Sound, at: [-44.6717, 167.9256], mode: bus, travelMinutes: 270, minutes: 150, fare: 250, fee: 0, closed: [], essential: true, note: "A 12-hour coach and cruise day beneath cliffs and waterfalls." }
  - { name: Glenorchy, wiki: "Glenorchy, New Zealand", at: [-44.85, 168.385], mode: car, travelMinutes: 50, minutes: 240, fare: 25, fee: 0, closed: [], note: "A lakeside drive to a lagoon boardwalk and the start of the Routeburn." }
  - { name: Wānaka, wiki: Wānaka, at: [-44.697, 169.136], mode: car, travelMinutes: 70, minutes: 300, fare: 35, fee: 0, closed: [], note: "Cross the Crown Range to a quieter lake, stopping at Cardrona." }
tips:
  - "Put weather-dependent activities early in your stay so that they can be moved."
  - "Milford Sound is over four hours away by road, so take a coach or stay in Te Anau."
  - "Carry snow chains from June to September."
  - "Local buses serve the airport and Arrowtown cheaply, and town parking is scarce."
  - "The lake stays near 11 °C all year and shelves steeply."
  - "Bring sandfly repellent for Glenorchy and Fiordland."
