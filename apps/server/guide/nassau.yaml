name: Nassau
country: BS
center: [25.0781, -77.3431]
timeZone: America/Nassau
currency: BSD
airports: [NAS]
getAround: taxi
base: { name: Downtown, at: [25.0775, -77.343] }
costs: { lunch: 28, dinner: 60, transitRide: 1.5, taxiKm: 3, room: 320 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Queen's Staircase, at: [25.0735, -77.3378], area: Downtown, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, best: morning, note: "Steps in a fern-hung gorge, cut from limestone by enslaved workers." }
  - { name: Cable Beach, wiki: "Cable Beach, Bahamas", at: [25.075, -77.405], area: Cable Beach, kind: beach, minutes: 135, fee: 0, indoor: false, kids: true, note: "Calm, clear water; use the public entrance at Goodman's Bay." }
  - { name: Aquaventure, wiki: Atlantis Paradise Island, at: [25.085, -77.323], area: Paradise Island, kind: amusement, minutes: 330, hours: "10:00-17:00", indoor: false, kids: true, note: "Slides through a shark lagoon at Atlantis; day passes are limited." }
  - { name: Cabbage Beach, at: [25.086, -77.312], area: Paradise Island, kind: beach, minutes: 120, fee: 0, indoor: false, kids: false, note: "A long ocean beach with stronger surf; quieter to the east." }
  - { name: National Art Gallery of The Bahamas, wiki: National Art Gallery of The Bahamas, at: [25.0755, -77.3472], area: Downtown, kind: gallery, minutes: 60, hours: "10:00-17:00", closed: [sun, mon, tue], indoor: true, kids: false, note: "Bahamian painting, including Amos Ferguson's, in an 1860s villa." }
  - { name: Fort Charlotte, wiki: "Fort Charlotte (Nassau)", at: [25.0775, -77.3575], area: West Bay, kind: castle, minutes: 50, hours: "09:00-16:00", indoor: false, kids: true, note: "A dry moat and rock-cut chambers in a fort that never saw battle." }
  - { name: Fort Fincastle, at: [25.0732, -77.3387], area: Downtown, kind: castle, minutes: 25, hours: "09:00-16:00", indoor: false, kids: true, note: "A small ship-shaped fort on the hill above the staircase." }
  - { name: Parliament Square, wiki: Bahamian Parliament Building, at: [25.0778, -77.3405], area: Downtown, kind: square, minutes: 20, fee: 0, indoor: false, kids: false, note: "Pink Georgian government buildings around a statue of Queen Victoria." }
  - { name: Straw Market, at: [25.0785, -77.344], area: Downtown, kind: market, minutes: 35, hours: "09:00-17:00", fee: 0, indoor: true, kids: false, note: "Plaited bags and carvings; ask which were made on the islands." }
  - { name: Pirates of Nassau, at: [25.0773, -77.3448], area: Downtown, kind: museum, minutes: 50, hours: "09:00-16:00", indoor: true, kids: true, note: "Walk through a replica ship and the town of Blackbeard's day." }
  - { name: Junkanoo Beach, at: [25.0793, -77.3515], area: West Bay, kind: beach, minutes: 75, fee: 0, indoor: false, kids: true, note: "The closest sand to town, with music and drink shacks." }
  - { name: Ardastra Gardens, wiki: "Ardastra Gardens, Zoo and Conservation Centre", at: [25.0745, -77.362], area: West Bay, kind: zoo, minutes: 90, hours: "09:00-16:00", indoor: false, kids: true, note: "A small garden zoo known for its parading flamingos." }
  - { name: Blue Lagoon Island, wiki: Blue Lagoon Island, at: [25.0965, -77.273], area: Salt Cay, kind: beach, minutes: 300, indoor: false, kids: true, ferry: true, note: "A private cay with a sheltered lagoon; book the boat and day pass together." }
  - { name: John Watling's Distillery, at: [25.0745, -77.3485], area: Downtown, kind: landmark, minutes: 40, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "A short, free look at rum ageing on an estate of 1789." }
  - { name: Versailles Gardens and Cloisters, at: [25.08, -77.3085], area: Paradise Island, kind: garden, minutes: 30, indoor: false, kids: false, note: "A French cloister re-erected above the harbour; access can be limited by weddings." }
  - { name: Christ Church Cathedral, wiki: "Christ Church Cathedral (Nassau, Bahamas)", at: [25.0768, -77.3445], area: Downtown, kind: worship, minutes: 20, fee: 0, indoor: true, kids: false, note: "Limestone walls and a timber roof on the islands' first parish site." }
foodAreas:
  - { name: Arawak Cay, at: [25.08, -77.36], note: "The Fish Fry: cracked conch, snapper and sky juice." }
  - { name: Potter's Cay, at: [25.0755, -77.322], only: lunch, note: "Conch salad chopped to order under the bridge." }
  - { name: Downtown, at: [25.078, -77.3425], note: "Peas and rice, Greek cafés and harbour bars." }
  - { name: Marina Village, at: [25.0815, -77.3195], note: "Pizza and seafood beside the yachts." }
  - { name: Cable Beach, at: [25.072, -77.398], note: "Resort restaurants and food trucks." }
dayTrips:
  - { name: Exuma Cays, wiki: Exuma, at: [24.747, -76.838], mode: ferry, travelMinutes: 75, minutes: 330, fare: 280, fee: 0, closed: [], note: "A powerboat trip to the northern cays for iguanas, sandbars and snorkelling." }
  - { name: Clifton Heritage National Park, at: [25.01, -77.548], mode: car, travelMinutes: 40, minutes: 210, fare: 40, fee: 11, closed: [], note: "Plantation ruins, beaches and an underwater sculpture garden." }
  - { name: Rose Island, wiki: "Rose Island, Bahamas", at: [25.095, -77.205], mode: ferry, travelMinutes: 30, minutes: 240, fare: 110, fee: 0, closed: [], note: "Reef snorkelling and a quiet beach, by booked boat." }
tips:
  - "The Bahamian dollar equals the US dollar, and both are accepted."
  - "Jitney 10 runs between downtown and Cable Beach until early evening, for cash."
  - "Confirm the taxi fare and any bridge toll before setting off."
  - "Bills usually include VAT and a 15% gratuity already."
  - "Avoid beach jet-ski rentals, which are poorly regulated."
  - "Traffic keeps left, and the streets south of Shirley Street are best avoided after dark."
