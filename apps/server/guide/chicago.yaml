name: Chicago
country: US
center: [41.8819, -87.6278]
timeZone: America/Chicago
currency: USD
airports: [ORD, MDW]
getAround: transit
base: { name: The Loop, at: [41.8845, -87.627] }
costs: { lunch: 22, dinner: 50, transitRide: 2.5, taxiKm: 2, room: 230 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Art Institute of Chicago, wiki: Art Institute of Chicago, at: [41.8796, -87.6237], area: The Loop, kind: gallery, minutes: 180, hours: "11:00-17:00", closed: [tue], fee: 40, indoor: true, kids: false, note: "Seurat's Grande Jatte, Nighthawks and American Gothic." }
  - { name: Millennium Park, wiki: Millennium Park, at: [41.8827, -87.6226], area: The Loop, kind: park, minutes: 60, hours: "06:00-23:00", fee: 0, indoor: false, kids: true, best: morning, note: "The mirrored Cloud Gate, Crown Fountain and Gehry's band shell." }
  - { name: Chicago Riverwalk, wiki: Chicago Riverwalk, at: [41.8873, -87.6275], area: The Loop, kind: street, minutes: 60, hours: "06:00-23:00", fee: 0, indoor: false, kids: true, note: "A path below the bridges, and the boarding point for architecture cruises." }
  - { name: Willis Tower Skydeck, wiki: Willis Tower, at: [41.8789, -87.6359], area: The Loop, kind: viewpoint, minutes: 80, hours: "09:00-20:00", indoor: true, kids: true, best: sunset, note: "Glass boxes jut from the 103rd floor; check visibility before paying." }
  - { name: Field Museum, wiki: Field Museum of Natural History, at: [41.8663, -87.617], area: Museum Campus, kind: museum, minutes: 165, hours: "09:00-17:00", indoor: true, kids: true, note: "Sue the T. rex, a walk-in Egyptian tomb and the Tsavo lions." }
  - { name: Magnificent Mile, wiki: Magnificent Mile, at: [41.895, -87.6243], area: Near North, kind: street, minutes: 60, fee: 0, indoor: false, kids: false, note: "From the Wrigley Building to the Water Tower that survived the 1871 fire." }
  - { name: Shedd Aquarium, wiki: Shedd Aquarium, at: [41.8676, -87.614], area: Museum Campus, kind: aquarium, minutes: 135, hours: "09:00-17:00", indoor: true, kids: true, note: "Belugas, sea otters and a shark reef on the lakefront." }
  - { name: Griffin Museum of Science and Industry, wiki: "Museum of Science and Industry (Chicago)", at: [41.7906, -87.5831], area: Hyde Park, kind: museum, minutes: 195, hours: "09:30-16:00", indoor: true, kids: true, note: "A captured U-boat, a coal mine and a huge model railway." }
  - { name: Navy Pier, wiki: Navy Pier, at: [41.8917, -87.605], area: Near North, kind: amusement, minutes: 75, hours: "11:00-20:00", fee: 0, indoor: false, kids: true, note: "Walk to the far end for the skyline; the Ferris wheel is paid separately." }
  - { name: Chicago Cultural Center, wiki: Chicago Cultural Center, at: [41.8838, -87.625], area: The Loop, kind: landmark, minutes: 30, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "The former library, crowned by a great Tiffany glass dome." }
  - { name: Lincoln Park Zoo, wiki: Lincoln Park Zoo, at: [41.9211, -87.634], area: Lincoln Park, kind: zoo, minutes: 120, hours: "10:00-16:30", fee: 0, indoor: false, kids: true, note: "A free zoo with great apes and a pond boardwalk facing the skyline." }
  - { name: "360 Chicago", wiki: John Hancock Center, at: [41.8988, -87.623], area: Near North, kind: viewpoint, minutes: 55, hours: "09:00-21:00", indoor: true, kids: true, best: sunset, note: "The 94th-floor deck looks along the lake shore in both directions." }
  - { name: Chicago Architecture Center, wiki: Chicago Architecture Center, at: [41.8878, -87.6234], area: The Loop, kind: museum, minutes: 50, hours: "10:00-17:00", closed: [tue, wed], indoor: true, kids: false, note: "A 4,000-building city model, and the start of volunteer-led walks." }
  - { name: Wrigley Field, wiki: Wrigley Field, at: [41.9484, -87.6553], area: Lakeview, kind: landmark, minutes: 90, indoor: false, kids: true, months: [4, 5, 6, 7, 8, 9], note: "Ivy walls and a hand-turned scoreboard; book a tour or a day game." }
  - { name: Robie House, wiki: Robie House, at: [41.7898, -87.596], area: Hyde Park, kind: landmark, minutes: 60, hours: "10:00-15:00", closed: [tue, wed], indoor: true, kids: false, note: "Frank Lloyd Wright's Prairie house, seen by guided tour." }
  - { name: Buckingham Fountain, wiki: Buckingham Fountain, at: [41.8758, -87.6189], area: The Loop, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: true, months: [5, 6, 7, 8, 9, 10], note: "The central jet fires on the hour, with lights after dusk." }
  - { name: National Museum of Mexican Art, wiki: National Museum of Mexican Art, at: [41.856, -87.6729], area: Pilsen, kind: gallery, minutes: 75, hours: "10:00-17:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Pair the galleries with the murals along 16th and 18th Streets." }
foodAreas:
  - { name: River North, at: [41.8915, -87.63], note: "Deep-dish pizza, Italian beef and steakhouses." }
  - { name: the West Loop, at: [41.8845, -87.649], note: "Randolph Street and Fulton Market; book for dinner." }
  - { name: the Loop, at: [41.881, -87.629], only: lunch, note: "Food halls and sandwich counters for office workers." }
  - { name: Chinatown, at: [41.853, -87.6325], note: "Dim sum and Sichuan food, near the Museum Campus." }
  - { name: Pilsen, at: [41.8578, -87.662], note: "Carnitas and Mexican bakeries on 18th Street." }
  - { name: Lincoln Park, at: [41.923, -87.64], note: "Hot dogs and neighbourhood restaurants on Clark Street." }
  - { name: Hyde Park, at: [41.7995, -87.589], note: "Cafeterias and Southern cooking on 53rd Street." }
dayTrips:
  - { name: Oak Park, wiki: "Oak Park, Illinois", at: [41.894, -87.7997], mode: rail, travelMinutes: 35, minutes: 240, fare: 5, fee: 25, closed: [], note: "Wright's home and studio, Unity Temple and streets of his houses." }
  - { name: Milwaukee, wiki: Milwaukee, at: [43.0389, -87.9065], mode: rail, travelMinutes: 90, minutes: 330, fare: 55, fee: 0, closed: [], note: "The winged art museum, the public market and a brewery tour." }
  - { name: Indiana Dunes, wiki: Indiana Dunes National Park, at: [41.648, -87.08], mode: rail, travelMinutes: 80, minutes: 270, fare: 20, fee: 0, closed: [], note: "Dune trails and Lake Michigan beaches on the South Shore Line." }
tips:
  - "Take a river architecture cruise early in your stay to learn the skyline."
  - "The Blue Line from O'Hare and the Orange Line from Midway both run to the Loop."
  - "Deep-dish pizza takes about 45 minutes to bake, and a small one feeds two."
  - "Ride the Brown Line round the Loop for a close view of the towers at the price of one fare."
  - "The lakefront is colder and windier than a few blocks inland, so carry a layer."
  - "Addresses count outwards from State and Madison, with 800 numbers to a mile."
