name: Las Vegas
aliases: [Vegas]
country: US
center: [36.1147, -115.1728]
timeZone: America/Los_Angeles
currency: USD
airports: [LAS]
hotMonths: [6, 7, 8]
getAround: taxi
base: { name: The Strip, at: [36.1147, -115.1728] }
costs: { lunch: 28, dinner: 65, transitRide: 4, taxiKm: 2.5, room: 200 }
meals: { lunch: "12:30", dinner: "19:30" }
sights:
  - { name: Fountains of Bellagio, wiki: Fountains of Bellagio, at: [36.1127, -115.1742], area: Center Strip, kind: landmark, minutes: 30, hours: "15:00-23:00", fee: 0, indoor: false, kids: true, best: evening, note: "Jets dance to music every 15 to 30 minutes; high wind cancels shows." }
  - { name: Sphere, wiki: "Sphere (venue)", at: [36.1212, -115.1621], area: Center Strip, kind: theatre, minutes: 120, indoor: true, kids: true, note: "Book a film on the wraparound screen; the outside display is free to watch." }
  - { name: Fremont Street Experience, wiki: Fremont Street Experience, at: [36.1707, -115.144], area: Downtown, kind: street, minutes: 75, fee: 0, indoor: false, kids: false, best: evening, note: "Old casinos under a video canopy, with hourly light shows after dark." }
  - { name: The Venetian, wiki: The Venetian Las Vegas, at: [36.1214, -115.1696], area: Center Strip, kind: landmark, minutes: 60, fee: 0, indoor: true, kids: true, note: "An indoor canal under a painted sky; gondola rides cost extra." }
  - { name: Bellagio Conservatory, wiki: "Bellagio (resort)", at: [36.112, -115.1768], area: Center Strip, kind: garden, minutes: 30, fee: 0, indoor: true, kids: true, best: morning, note: "Flower sculptures rebuilt each season, past the Chihuly glass ceiling." }
  - { name: Neon Museum, wiki: Neon Museum, at: [36.177, -115.1353], area: Downtown, kind: museum, minutes: 70, indoor: false, kids: false, best: evening, note: "A yard of retired casino signs, some of them lit again at night." }
  - { name: Mob Museum, wiki: Mob Museum, at: [36.1728, -115.1412], area: Downtown, kind: museum, minutes: 135, hours: "09:00-21:00", indoor: true, kids: false, note: "Organised crime and its pursuers, in the courthouse of the 1950 hearings." }
  - { name: Welcome to Fabulous Las Vegas Sign, wiki: Welcome to Fabulous Las Vegas sign, at: [36.0821, -115.1728], area: South Strip, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: true, best: morning, note: "The 1959 sign stands in the central reservation; photo queues build by ten." }
  - { name: High Roller, wiki: "High Roller (Ferris wheel)", at: [36.1176, -115.1681], area: Center Strip, kind: viewpoint, minutes: 50, hours: "14:00-23:00", indoor: true, kids: true, best: sunset, note: "One half-hour turn of a 168 m wheel." }
  - { name: AREA15, wiki: Area15, at: [36.132, -115.1815], area: West of the Strip, kind: amusement, minutes: 150, hours: "13:00-21:00", indoor: true, kids: true, note: "Go for Omega Mart, a fake supermarket that opens into walk-through art." }
  - { name: Caesars Palace, wiki: Caesars Palace, at: [36.1167, -115.175], area: Center Strip, kind: landmark, minutes: 45, fee: 0, indoor: true, kids: false, note: "Roman statuary and the spiral escalators of the Forum Shops." }
  - { name: Eiffel Tower Viewing Deck, wiki: Paris Las Vegas, at: [36.1125, -115.1722], area: Center Strip, kind: viewpoint, minutes: 40, indoor: false, kids: false, best: evening, note: "A half-scale tower looking straight down on the Bellagio fountains." }
  - { name: The Strat Tower, wiki: The Strat, at: [36.1474, -115.1556], area: North Strip, kind: viewpoint, minutes: 60, hours: "14:00-22:00", indoor: false, kids: false, best: sunset, note: "The city's highest deck, with thrill rides hanging over the edge." }
  - { name: Shark Reef Aquarium, wiki: Shark Reef at Mandalay Bay, at: [36.0875, -115.177], area: South Strip, kind: aquarium, minutes: 70, hours: "10:00-18:00", indoor: true, kids: true, note: "Tunnels through a shipwreck tank of sharks and sawfish." }
  - { name: Arts District, wiki: "18b The Las Vegas Arts District", at: [36.159, -115.151], area: Downtown, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, note: "Vintage shops, murals and breweries on Main Street." }
  - { name: Springs Preserve, wiki: Springs Preserve, at: [36.1685, -115.191], area: West of the Strip, kind: garden, minutes: 135, hours: "09:00-16:00", closed: [tue, wed], indoor: false, kids: true, best: morning, note: "Desert gardens and trails at the springs that gave the city its start." }
  - { name: Atomic Museum, wiki: National Atomic Testing Museum, at: [36.1141, -115.1486], area: East of the Strip, kind: museum, minutes: 90, hours: "09:00-17:00", indoor: true, kids: false, note: "The history of nuclear testing in the Nevada desert." }
foodAreas:
  - { name: Chinatown, at: [36.1262, -115.197], note: "Ramen, Thai and Korean food on Spring Mountain Road, below Strip prices." }
  - { name: the Center Strip, at: [36.1175, -115.171], note: "Food halls, buffets and chefs' dining rooms." }
  - { name: the Arts District, at: [36.1555, -115.1535], note: "Barbecue, pasta and local beer." }
  - { name: Fremont East, at: [36.1685, -115.139], note: "Pizza, Thai and cocktail bars." }
  - { name: the South Strip, at: [36.1035, -115.175], note: "Casual patios beside the arena." }
dayTrips:
  - { name: Hoover Dam, wiki: Hoover Dam, at: [36.016, -114.7377], mode: car, travelMinutes: 50, minutes: 180, fare: 25, fee: 15, closed: [], note: "Tour the power plant and walk the bypass bridge for the full view." }
  - { name: Red Rock Canyon, wiki: Red Rock Canyon National Conservation Area, at: [36.1355, -115.4272], mode: car, travelMinutes: 35, minutes: 240, fare: 15, fee: 10, closed: [], note: "A 21 km scenic loop with short hikes; reserve a slot from October to May." }
  - { name: Valley of Fire, wiki: Valley of Fire State Park, at: [36.43, -114.514], mode: car, travelMinutes: 65, minutes: 270, fare: 30, fee: 8, closed: [], note: "Red sandstone and petroglyphs; many trails close in summer heat." }
  - { name: Grand Canyon West, wiki: Grand Canyon Skywalk, at: [36.012, -113.811], mode: car, travelMinutes: 135, minutes: 240, fare: 55, fee: 99, closed: [], note: "Rim viewpoints and a glass walkway on Hualapai land." }
tips:
  - "Hotels charge a nightly resort fee, so compare total prices."
  - "Neighbouring resorts can be a 20-minute walk apart once bridges and casino floors are counted."
  - "Under-21s may walk through a casino but may not stop by the games."
  - "Taxis and ride-hailing cars collect only at hotel pick-up points, never on the Strip itself."
  - "Summer afternoons pass 40 °C, so stay indoors from late morning to evening."
  - "Rooms from Sunday to Thursday often cost half the weekend rate, except during conventions."
