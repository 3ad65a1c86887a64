name: New Orleans
aliases: [NOLA]
country: US
center: [29.9547, -90.07]
timeZone: America/Chicago
currency: USD
airports: [MSY]
getAround: transit
base: { name: French Quarter, at: [29.956, -90.0665] }
costs: { lunch: 22, dinner: 48, transitRide: 1.25, taxiKm: 2, room: 200 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Jackson Square, wiki: "Jackson Square (New Orleans)", at: [29.9574, -90.0629], area: French Quarter, kind: square, minutes: 35, fee: 0, indoor: false, kids: true, note: "Painters and brass bands line the railings, with beignets across the street." }
  - { name: National WWII Museum, wiki: The National WWII Museum, at: [29.943, -90.0703], area: Warehouse District, kind: museum, minutes: 210, hours: "09:00-17:00", indoor: true, kids: true, note: "Several pavilions; begin with D-Day and the Road to Berlin." }
  - { name: Garden District, wiki: "Garden District, New Orleans", at: [29.9285, -90.0845], area: Garden District, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: false, best: morning, note: "Come by the St. Charles streetcar and walk Prytania and Coliseum Streets." }
  - { name: Royal Street, wiki: "Royal Street, New Orleans", at: [29.9596, -90.0633], area: French Quarter, kind: street, minutes: 50, fee: 0, indoor: false, kids: false, note: "Iron galleries, antique shops and buskers, a block from Bourbon Street." }
  - { name: Frenchmen Street, wiki: Frenchmen Street, at: [29.964, -90.0578], area: Marigny, kind: street, minutes: 105, fee: 0, indoor: false, kids: false, best: evening, note: "Three blocks of live music clubs; many admit over-21s only." }
  - { name: St. Louis Cathedral, wiki: "St. Louis Cathedral (New Orleans)", at: [29.958, -90.0638], area: French Quarter, kind: worship, minutes: 20, hours: "09:30-16:00", fee: 0, indoor: true, kids: false, note: "A triple-spired church with a painted ceiling, on a site used since the 1720s." }
  - { name: Preservation Hall, wiki: Preservation Hall, at: [29.9583, -90.0654], area: French Quarter, kind: theatre, minutes: 60, indoor: true, kids: true, best: evening, note: "Short acoustic jazz sets in a bare room; book ahead." }
  - { name: City Park, wiki: "City Park (New Orleans)", at: [29.987, -90.097], area: City Park, kind: park, minutes: 90, fee: 0, indoor: false, kids: true, note: "Centuries-old oaks, lagoons and a free sculpture garden." }
  - { name: St. Louis Cemetery No. 1, wiki: Saint Louis Cemetery, at: [29.9594, -90.0714], area: Tremé, kind: landmark, minutes: 55, hours: "09:00-16:00", indoor: false, kids: false, best: morning, note: "Above-ground tombs, including Marie Laveau's; official tours only." }
  - { name: French Market, wiki: French Market, at: [29.9589, -90.0603], area: French Quarter, kind: market, minutes: 40, hours: "10:00-17:00", fee: 0, indoor: false, kids: true, note: "Open sheds of pralines, hot sauce and crafts." }
  - { name: Bourbon Street, wiki: Bourbon Street, at: [29.9587, -90.0657], area: French Quarter, kind: street, minutes: 35, fee: 0, indoor: false, kids: false, best: evening, note: "Neon and loud bars; keep your wallet in a front pocket." }
  - { name: The Cabildo, wiki: The Cabildo, at: [29.9576, -90.0641], area: French Quarter, kind: museum, minutes: 60, hours: "09:00-16:00", closed: [mon], indoor: true, kids: false, note: "State history in the hall where the Louisiana Purchase was handed over." }
  - { name: Mardi Gras World, wiki: Mardi Gras World, at: [29.935, -90.0615], area: Warehouse District, kind: museum, minutes: 80, hours: "09:00-17:00", indoor: true, kids: true, note: "Tour the workshop where parade floats are carved and painted." }
  - { name: Louis Armstrong Park, wiki: "Louis Armstrong Park (New Orleans)", at: [29.9628, -90.0678], area: Tremé, kind: park, minutes: 30, hours: "08:00-18:00", fee: 0, indoor: false, kids: false, note: "Includes Congo Square, where enslaved people met on Sundays to drum and dance." }
  - { name: New Orleans Museum of Art, wiki: New Orleans Museum of Art, at: [29.9865, -90.0934], area: City Park, kind: gallery, minutes: 90, hours: "12:00-17:00", closed: [mon], indoor: true, kids: false, note: "French and African art, including a portrait that Degas painted in the city." }
  - { name: Audubon Aquarium, wiki: Audubon Aquarium, at: [29.9505, -90.063], area: French Quarter, kind: aquarium, minutes: 120, hours: "10:00-17:00", indoor: true, kids: true, note: "Gulf sharks, a white alligator and a butterfly room by the river." }
  - { name: Magazine Street, wiki: Magazine Street, at: [29.924, -90.085], area: Garden District, kind: street, minutes: 60, fee: 0, indoor: false, kids: false, note: "Independent shops in wooden cottages, thickest near Washington Avenue." }
foodAreas:
  - { name: the French Quarter, at: [29.9565, -90.0655], note: "Gumbo, oysters and muffulettas; old Creole rooms have dress codes." }
  - { name: the Warehouse District, at: [29.9445, -90.0675], note: "Cajun pork and Gulf seafood." }
  - { name: Magazine Street, at: [29.924, -90.085], note: "Po'boys and neighbourhood bistros." }
  - { name: the Marigny, at: [29.964, -90.0575], only: dinner, note: "Supper with a band near Frenchmen Street." }
  - { name: Mid-City, at: [29.981, -90.099], note: "Roast beef po'boys and Sicilian ices near City Park." }
  - { name: Tremé, at: [29.9675, -90.077], only: lunch, note: "Fried chicken and red beans." }
dayTrips:
  - { name: Whitney Plantation, wiki: Whitney Plantation Historic District, at: [30.039, -90.651], mode: car, travelMinutes: 60, minutes: 180, fare: 25, fee: 28, closed: [tue], note: "A sugar plantation told wholly through the lives of the enslaved." }
  - { name: Honey Island Swamp, wiki: Honey Island Swamp, at: [30.299, -89.706], mode: car, travelMinutes: 50, minutes: 150, fare: 20, fee: 40, closed: [], note: "Boats glide through flooded cypress; alligators show in warm months." }
tips:
  - "A Jazzy Pass covers streetcars and buses, and cash fares need exact change."
  - "Drinks may be carried in the street in plastic cups, never in glass."
  - "Bring small notes to tip bands, even in clubs with no cover charge."
  - "Book many months ahead for Mardi Gras and Jazz Fest."
  - "Stay on busy streets after dark and take a car between neighbourhoods."
  - "Walk past anyone who bets that they can tell where you got your shoes."
