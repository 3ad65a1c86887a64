name: Washington
aliases: ["Washington, D.C.", Washington DC, DC]
country: US
center: [38.8951, -77.0364]
timeZone: America/New_York
currency: USD
airports: [IAD, DCA, BWI]
getAround: transit
base: { name: Penn Quarter, at: [38.8975, -77.024] }
costs: { lunch: 22, dinner: 48, transitRide: 2.5, taxiKm: 2.2, room: 250 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Lincoln Memorial, wiki: Lincoln Memorial, at: [38.8893, -77.0502], area: West Mall, kind: landmark, minutes: 40, fee: 0, indoor: false, kids: true, best: sunset, note: "Read the two speeches on the walls and find the step where King spoke in 1963." }
  - { name: United States Capitol, wiki: United States Capitol, at: [38.8899, -77.0091], area: Capitol Hill, kind: landmark, minutes: 90, hours: "08:30-16:30", closed: [sun], fee: 0, indoor: true, kids: false, note: "Free tours of the Rotunda leave from the underground visitor centre; reserve." }
  - { name: National Air and Space Museum, wiki: National Air and Space Museum, at: [38.8882, -77.0199], area: National Mall, kind: museum, minutes: 150, hours: "10:00-17:30", fee: 0, indoor: true, kids: true, note: "The Wright Flyer and Apollo 11's capsule; a free timed pass is needed." }
  - { name: Museum of African American History and Culture, wiki: National Museum of African American History and Culture, at: [38.8911, -77.0326], area: National Mall, kind: museum, minutes: 180, hours: "12:00-17:30", fee: 0, indoor: true, kids: false, note: "Start underground and climb from slavery to the present; get a timed pass." }
  - { name: White House, wiki: White House, at: [38.8977, -77.0365], area: Downtown, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: false, note: "Seen from the fence on the Lafayette Square side; closures come without notice." }
  - { name: National Gallery of Art, wiki: National Gallery of Art, at: [38.8913, -77.02], area: National Mall, kind: gallery, minutes: 135, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "The only Leonardo painting in the Americas; a tunnel leads to the modern wing." }
  - { name: National Museum of Natural History, wiki: National Museum of Natural History, at: [38.8913, -77.0261], area: National Mall, kind: museum, minutes: 135, hours: "10:00-17:30", fee: 0, indoor: true, kids: true, note: "The Hope Diamond, the fossil hall and the elephant in the rotunda." }
  - { name: Washington Monument, wiki: Washington Monument, at: [38.8895, -77.0353], area: National Mall, kind: viewpoint, minutes: 50, hours: "09:00-17:00", indoor: false, kids: true, note: "A lift to the top of the obelisk; timed tickets go within minutes of release." }
  - { name: Library of Congress, wiki: Thomas Jefferson Building, at: [38.8887, -77.0047], area: Capitol Hill, kind: landmark, minutes: 60, hours: "10:00-17:00", closed: [sun, mon], fee: 0, indoor: true, kids: false, note: "A mosaic Great Hall and an overlook of the domed reading room; book a slot." }
  - { name: Vietnam Veterans Memorial, wiki: Vietnam Veterans Memorial, at: [38.8911, -77.0477], area: West Mall, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: false, note: "More than 58,000 names cut into black granite in order of loss." }
  - { name: Arlington National Cemetery, wiki: Arlington National Cemetery, at: [38.879, -77.07], area: Arlington, kind: landmark, minutes: 135, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, note: "Kennedy's grave and the guard change at the Tomb of the Unknown Soldier." }
  - { name: Martin Luther King Jr. Memorial, wiki: Martin Luther King Jr. Memorial, at: [38.8862, -77.0442], area: West Mall, kind: landmark, minutes: 30, fee: 0, indoor: false, kids: false, note: "A granite figure on the Tidal Basin, among the spring cherry blossom." }
  - { name: Jefferson Memorial, wiki: Jefferson Memorial, at: [38.8814, -77.0365], area: West Mall, kind: landmark, minutes: 30, fee: 0, indoor: false, kids: false, note: "A domed rotunda reached by the waterside path past the Roosevelt memorial." }
  - { name: National Museum of American History, wiki: National Museum of American History, at: [38.8913, -77.03], area: National Mall, kind: museum, minutes: 105, hours: "10:00-17:30", fee: 0, indoor: true, kids: true, note: "The Star-Spangled Banner, Lincoln's hat and Dorothy's ruby slippers." }
  - { name: Holocaust Memorial Museum, wiki: United States Holocaust Memorial Museum, at: [38.8867, -77.0326], area: National Mall, kind: museum, minutes: 135, hours: "10:00-17:30", fee: 0, indoor: true, kids: false, note: "The main exhibition has timed tickets and is meant for ages 11 and up." }
  - { name: Georgetown, wiki: "Georgetown (Washington, D.C.)", at: [38.9094, -77.065], area: Georgetown, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: false, note: "Brick row houses on N Street, the canal towpath and a riverside park." }
  - { name: National Archives, wiki: National Archives Building, at: [38.8928, -77.023], area: Downtown, kind: museum, minutes: 60, hours: "10:00-17:30", fee: 0, indoor: true, kids: false, note: "The original Declaration of Independence, Constitution and Bill of Rights." }
  - { name: National Zoo, wiki: "National Zoological Park (United States)", at: [38.9296, -77.0498], area: Woodley Park, kind: zoo, minutes: 180, hours: "09:00-16:00", fee: 0, indoor: false, kids: true, best: morning, note: "The giant pandas are liveliest early; reserve a free pass." }
foodAreas:
  - { name: Penn Quarter, at: [38.8965, -77.022], note: "Tapas, ramen and Indian food, a short walk north of the Mall." }
  - { name: Eastern Market, at: [38.8865, -76.9965], note: "Crab cakes in the hall by day, Barracks Row by night." }
  - { name: Georgetown, at: [38.905, -77.0628], note: "Taverns and bakeries on M Street and Wisconsin Avenue." }
  - { name: the Wharf, at: [38.8795, -77.0255], note: "Steamed crabs at the fish market and waterside terraces." }
  - { name: U Street, at: [38.917, -77.029], note: "Half-smokes with chilli, and Ethiopian platters." }
  - { name: Foggy Bottom, at: [38.9005, -77.046], note: "Food halls and student places, nearest to the western memorials." }
dayTrips:
  - { name: Mount Vernon, wiki: Mount Vernon, at: [38.7079, -77.0861], mode: car, travelMinutes: 40, minutes: 240, fare: 25, fee: 30, closed: [], note: "Washington's riverside plantation and the story of the people enslaved there." }
  - { name: Old Town Alexandria, wiki: Old Town Alexandria, at: [38.8048, -77.043], mode: rail, travelMinutes: 35, minutes: 240, fare: 8, fee: 0, closed: [], note: "King Street's 18th-century houses and artists' studios on the waterfront." }
  - { name: Annapolis, wiki: "Annapolis, Maryland", at: [38.9784, -76.4922], mode: car, travelMinutes: 55, minutes: 270, fare: 25, fee: 0, closed: [], note: "The State House, the Naval Academy and crabs by the dock." }
tips:
  - "Smithsonian museums are free, but the busiest need timed passes reserved online."
  - "The Mall is over three kilometres long with little shade, so split it across two days."
  - "The memorials stay open and lit at night, when they are cooler and quieter."
  - "Carry only a small bag, as nearly every building has a security check."
  - "Eating and drinking are banned on the Metro, and riders stand on the right on escalators."
  - "Cherry blossom usually peaks in late March or early April, and rooms sell out then."
