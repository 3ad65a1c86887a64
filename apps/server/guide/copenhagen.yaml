name: Copenhagen
aliases: [København]
country: DK
center: [55.678, 12.575]
timeZone: Europe/Copenhagen
currency: DKK
airports: [CPH]
getAround: transit
base: { name: Indre By, at: [55.6785, 12.576] }
costs: { lunch: 170, dinner: 350, transitRide: 24, taxiKm: 14, room: 1500 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Nyhavn, wiki: Nyhavn, at: [55.6798, 12.5905], area: Nyhavn, kind: street, minutes: 40, fee: 0, indoor: false, kids: true, note: "Painted harbour houses where hour-long canal tours depart." }
  - { name: Tivoli Gardens, wiki: Tivoli Gardens, at: [55.6737, 12.5683], area: Vesterbro, kind: amusement, minutes: 180, hours: "11:00-22:00", fee: 190, indoor: false, kids: true, months: [4, 5, 6, 7, 8, 9], note: "Lantern-lit pleasure garden of 1843; rides cost extra." }
  - { name: Rosenborg Castle, wiki: Rosenborg Castle, at: [55.6857, 12.5775], area: King's Garden, kind: castle, minutes: 90, hours: "10:00-16:00", closed: [mon], fee: 150, indoor: true, kids: true, note: "Crown jewels in the cellar and silver lions guarding the thrones." }
  - { name: Amalienborg, wiki: Amalienborg, at: [55.684, 12.5932], area: Frederiksstaden, kind: palace, minutes: 40, fee: 0, indoor: false, kids: true, note: "Four royal mansions around a square where the guard changes at noon." }
  - { name: Christiansborg Palace, wiki: Christiansborg Palace, at: [55.6762, 12.5805], area: Slotsholmen, kind: palace, minutes: 100, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Reception rooms with vivid modern tapestries, and a free tower." }
  - { name: The Little Mermaid, wiki: "The Little Mermaid (statue)", at: [55.6929, 12.5993], area: Frederiksstaden, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "A small bronze on a rock, at the end of a harbour walk." }
  - { name: Ny Carlsberg Glyptotek, wiki: Ny Carlsberg Glyptotek, at: [55.6729, 12.5725], area: Vesterbro, kind: gallery, minutes: 100, hours: "10:00-17:00", closed: [mon], fee: 150, indoor: true, kids: false, note: "Roman heads, Rodin and Gauguin around a palm court." }
  - { name: Round Tower, wiki: Rundetaarn, at: [55.6814, 12.5758], area: Indre By, kind: viewpoint, minutes: 35, hours: "10:00-18:00", fee: 60, indoor: false, kids: true, note: "A spiral ramp, wide enough for horses, climbs to an observatory." }
  - { name: National Museum of Denmark, wiki: National Museum of Denmark, at: [55.6747, 12.5747], area: Slotsholmen, kind: museum, minutes: 130, hours: "10:00-17:00", closed: [mon], fee: 150, indoor: true, kids: true, note: "The Sun Chariot, Viking hoards and a children's museum." }
  - { name: Church of Our Saviour, wiki: "Church of Our Saviour, Copenhagen", at: [55.6728, 12.594], area: Christianshavn, kind: viewpoint, minutes: 45, hours: "09:00-20:00", indoor: false, kids: false, months: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], note: "The last 150 steps wind outside the spire; book, and expect closure in wind." }
  - { name: Christiania, wiki: Freetown Christiania, at: [55.6736, 12.5997], area: Christianshavn, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "Self-built houses along the ramparts; ask before taking photographs." }
  - { name: Strøget, wiki: Strøget, at: [55.6787, 12.577], area: Indre By, kind: street, minutes: 45, fee: 0, indoor: false, kids: true, note: "Pedestrian shopping street, with Danish design around Amagertorv." }
  - { name: Torvehallerne, at: [55.6838, 12.5695], area: King's Garden, kind: market, minutes: 45, hours: "11:00-18:00", fee: 0, indoor: true, kids: true, note: "Two glass halls of smørrebrød, fish and pastries." }
  - { name: Designmuseum Danmark, wiki: Designmuseum Denmark, at: [55.6864, 12.5932], area: Frederiksstaden, kind: museum, minutes: 80, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Wegner and Jacobsen chairs in a rococo hospital." }
  - { name: Kastellet, wiki: "Kastellet, Copenhagen", at: [55.6912, 12.594], area: Frederiksstaden, kind: park, minutes: 35, hours: "06:00-22:00", fee: 0, indoor: false, kids: true, note: "Walk the star-shaped ramparts past a windmill and red barracks." }
  - { name: SMK, wiki: National Gallery of Denmark, at: [55.6888, 12.5783], area: King's Garden, kind: gallery, minutes: 100, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Hammershøi's quiet rooms, the Danish Golden Age and Matisse." }
foodAreas:
  - { name: Indre By, at: [55.68, 12.575], note: "Smørrebrød and snaps in cellar lunch rooms." }
  - { name: Kødbyen, at: [55.6685, 12.56], note: "Fish bars and pizza in the meatpacking district." }
  - { name: Nørrebro, at: [55.688, 12.559], note: "Shawarma, bakeries and natural wine." }
  - { name: Christianshavn, at: [55.673, 12.591], note: "Canal-side cafés." }
  - { name: Frederiksstaden, at: [55.684, 12.588], note: "Bistros on Store Kongensgade, cheaper than Nyhavn." }
dayTrips:
  - { name: Louisiana Museum, wiki: Louisiana Museum of Modern Art, at: [55.9694, 12.5431], mode: rail, travelMinutes: 45, minutes: 240, fare: 130, fee: 145, closed: [mon], note: "Giacometti and a sculpture lawn above the sound." }
  - { name: Kronborg, wiki: Kronborg, at: [56.039, 12.6217], mode: rail, travelMinutes: 50, minutes: 240, fare: 130, fee: 150, closed: [mon], note: "Hamlet's castle, with a long ballroom and dark casemates." }
  - { name: Roskilde, wiki: Roskilde, at: [55.6426, 12.0804], mode: rail, travelMinutes: 25, minutes: 270, fare: 130, fee: 160, closed: [], note: "Five Viking ships and the cathedral of the kings." }
  - { name: Frederiksborg Castle, wiki: Frederiksborg Castle, at: [55.935, 12.3008], mode: rail, travelMinutes: 55, minutes: 240, fare: 130, fee: 125, closed: [], note: "Renaissance palace on three islets with a baroque garden." }
tips:
  - "Signal with a raised hand before stopping on a bike, and never stand in the cycle lane."
  - "The metro runs all night and reaches the airport in 15 minutes."
  - "Cards work everywhere and tipping is not expected."
  - "Tivoli also opens for Halloween and Christmas but closes between seasons."
  - "Harbour buses take ordinary transit tickets."
  - "Swim in the harbour only at marked baths such as Islands Brygge."
