name: Orlando
country: US
center: [28.5384, -81.3789]
timeZone: America/New_York
currency: USD
airports: [MCO, SFB]
getAround: car
base: { name: International Drive, at: [28.443, -81.47] }
costs: { lunch: 22, dinner: 42, transitRide: 2, taxiKm: 2, room: 170 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Magic Kingdom, wiki: Magic Kingdom, at: [28.4187, -81.5812], area: Walt Disney World, kind: amusement, minutes: 480, hours: "09:00-21:00", fee: 170, indoor: false, kids: true, note: "The castle park; allow extra time for the monorail or ferry from the car park." }
  - { name: Universal Islands of Adventure, wiki: Universal Islands of Adventure, at: [28.4717, -81.471], area: Universal Orlando, kind: amusement, minutes: 450, hours: "09:00-19:00", fee: 145, indoor: false, kids: true, note: "Hogsmeade and VelociCoaster; ride Hagrid's coaster first or last." }
  - { name: Epcot, wiki: Epcot, at: [28.3747, -81.5494], area: Walt Disney World, kind: amusement, minutes: 450, hours: "09:00-21:00", fee: 160, indoor: false, kids: true, note: "Rides at the front, then eleven national pavilions round a lagoon." }
  - { name: Universal Epic Universe, wiki: Universal Epic Universe, at: [28.441, -81.448], area: Universal Orlando, kind: amusement, minutes: 480, hours: "10:00-20:00", fee: 165, indoor: false, kids: true, note: "Nintendo, Dragon, Monsters and Ministry of Magic lands; little shade." }
  - { name: Disney's Hollywood Studios, wiki: Disney's Hollywood Studios, at: [28.3575, -81.5583], area: Walt Disney World, kind: amusement, minutes: 450, hours: "09:00-20:00", fee: 165, indoor: false, kids: true, note: "Star Wars and Toy Story lands, and the Tower of Terror." }
  - { name: Universal Studios Florida, wiki: Universal Studios Florida, at: [28.4775, -81.4684], area: Universal Orlando, kind: amusement, minutes: 420, hours: "09:00-17:00", fee: 145, indoor: false, kids: true, note: "Diagon Alley is here; the Hogwarts Express needs a two-park ticket." }
  - { name: Disney's Animal Kingdom, wiki: Disney's Animal Kingdom, at: [28.358, -81.5905], area: Walt Disney World, kind: amusement, minutes: 420, hours: "09:00-18:00", fee: 150, indoor: false, kids: true, note: "Take the safari early, when animals are active, then go to Pandora." }
  - { name: Disney Springs, wiki: Disney Springs, at: [28.3705, -81.519], area: Walt Disney World, kind: street, minutes: 120, hours: "10:00-23:00", fee: 0, indoor: false, kids: true, best: evening, note: "Lakeside shops and live music, with no ticket or parking fee." }
  - { name: SeaWorld Orlando, wiki: SeaWorld Orlando, at: [28.4112, -81.4615], area: International Drive, kind: amusement, minutes: 360, hours: "10:00-18:00", indoor: false, kids: true, note: "Large coasters, a manatee rescue centre and a penguin house." }
  - { name: Lake Eola Park, wiki: Lake Eola Park, at: [28.5437, -81.373], area: Downtown, kind: park, minutes: 50, fee: 0, indoor: false, kids: true, best: sunset, note: "A lakeside loop with swans, pedal boats and a Sunday market." }
  - { name: Park Avenue, at: [28.5975, -81.3512], area: Winter Park, kind: street, minutes: 60, fee: 0, indoor: false, kids: false, note: "Brick-paved shopping beside an oak-shaded park." }
  - { name: Morse Museum, wiki: Charles Hosmer Morse Museum of American Art, at: [28.6009, -81.3515], area: Winter Park, kind: gallery, minutes: 75, hours: "13:00-16:00", closed: [mon], fee: 8, indoor: true, kids: false, note: "Tiffany windows, lamps and his complete 1893 chapel." }
  - { name: Winter Park Scenic Boat Tour, at: [28.5972, -81.3465], area: Winter Park, kind: nature, minutes: 70, hours: "10:00-17:00", indoor: false, kids: true, note: "An open boat through three lakes and narrow canals; leaves on the hour." }
  - { name: Gatorland, wiki: Gatorland, at: [28.3556, -81.4022], area: South Orlando, kind: zoo, minutes: 180, hours: "10:00-17:00", indoor: false, kids: true, note: "Alligators by the thousand and a boardwalk through a wading-bird rookery." }
  - { name: Leu Gardens, wiki: Harry P. Leu Gardens, at: [28.5685, -81.3565], area: Loch Haven, kind: garden, minutes: 90, hours: "09:00-17:00", indoor: false, kids: true, note: "Live oaks, roses and winter camellias on Lake Rowena." }
  - { name: Orlando Science Center, wiki: Orlando Science Center, at: [28.5722, -81.3683], area: Loch Haven, kind: museum, minutes: 150, hours: "10:00-17:00", closed: [wed], indoor: true, kids: true, note: "Four floors of experiments and fossils for a rainy day." }
  - { name: ICON Park, wiki: Icon Park, at: [28.4432, -81.469], area: International Drive, kind: viewpoint, minutes: 60, hours: "13:00-22:00", indoor: false, kids: true, best: sunset, note: "A 122 m observation wheel with enclosed cabins." }
foodAreas:
  - { name: Disney Springs, at: [28.3705, -81.519], note: "Dozens of restaurants outside the park gates; reserve for dinner." }
  - { name: Universal CityWalk, at: [28.4733, -81.466], note: "Casual dining between the two older Universal parks." }
  - { name: Restaurant Row, at: [28.45, -81.488], note: "Steak, seafood and Middle Eastern food on Sand Lake Road." }
  - { name: Mills 50, at: [28.5535, -81.3645], note: "Pho, bánh mì and small Asian kitchens." }
  - { name: Winter Park, at: [28.5975, -81.3512], note: "Pavement tables along Park Avenue." }
  - { name: Disney's BoardWalk, at: [28.3672, -81.5555], note: "Lakeside pizza and grills between Epcot and Hollywood Studios." }
dayTrips:
  - { name: Kennedy Space Center, wiki: Kennedy Space Center Visitor Complex, at: [28.5233, -80.6819], mode: car, travelMinutes: 60, minutes: 390, fare: 35, fee: 77, closed: [], note: "The shuttle Atlantis and a Saturn V; take the bus tour first." }
  - { name: Blue Spring State Park, wiki: Blue Spring State Park, at: [28.948, -81.339], mode: car, travelMinutes: 60, minutes: 210, fare: 20, fee: 3, closed: [], note: "Manatees crowd the spring on cold winter mornings; arrive at opening." }
  - { name: St. Augustine, wiki: "St. Augustine, Florida", at: [29.8947, -81.313], mode: car, travelMinutes: 120, minutes: 300, fare: 40, fee: 0, closed: [], note: "A Spanish town of 1565 with a shell-stone fort." }
tips:
  - "Park tickets are priced by date, and multi-day tickets cost much less per day."
  - "Be at the gates half an hour before opening, when queues are shortest."
  - "Put a rest day between every two or three park days."
  - "Summer lightning pauses outdoor rides on most afternoons, so bring a poncho and plan shows for then."
  - "Check height limits before promising a child a ride."
  - "Ask the rental firm how it bills tolls, and budget for daily parking at each resort."
