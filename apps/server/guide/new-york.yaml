name: New York
aliases: [New York City, NYC, Manhattan]
country: US
center: [40.758, -73.9855]
timeZone: America/New_York
currency: USD
airports: [JFK, EWR, LGA]
getAround: transit
base: { name: Midtown, at: [40.7549, -73.984] }
costs: { lunch: 25, dinner: 55, transitRide: 3, taxiKm: 3.5, room: 320 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Statue of Liberty and Ellis Island, wiki: Statue of Liberty, at: [40.6892, -74.0445], area: New York Harbor, kind: landmark, minutes: 270, hours: "09:00-16:30", fee: 26, indoor: false, kids: true, best: morning, ferry: true, note: "One ferry from the Battery calls at both islands; pedestal and crown need booking." }
  - { name: Central Park, wiki: Central Park, at: [40.774, -73.9709], area: Central Park, kind: park, minutes: 150, fee: 0, indoor: false, kids: true, note: "Walk the Mall to Bethesda Terrace, then cross Bow Bridge into the Ramble." }
  - { name: Metropolitan Museum of Art, wiki: Metropolitan Museum of Art, at: [40.7794, -73.9632], area: Upper East Side, kind: museum, minutes: 180, hours: "10:00-17:00", closed: [wed], fee: 30, indoor: true, kids: false, note: "Pick three wings; the Temple of Dendur and European paintings make a good start." }
  - { name: Empire State Building, wiki: Empire State Building, at: [40.7484, -73.9857], area: Midtown, kind: viewpoint, minutes: 90, hours: "10:00-21:00", fee: 48, indoor: true, kids: true, best: sunset, note: "The 86th floor has the open-air deck; the 102nd costs extra and is behind glass." }
  - { name: Brooklyn Bridge, wiki: Brooklyn Bridge, at: [40.7057, -73.9964], area: Brooklyn Waterfront, kind: landmark, minutes: 45, fee: 0, indoor: false, kids: true, best: morning, note: "Cross from the Brooklyn end so that the skyline stays in front of you." }
  - { name: "9/11 Memorial & Museum", wiki: "National September 11 Memorial & Museum", at: [40.7115, -74.0134], area: Lower Manhattan, kind: museum, minutes: 135, hours: "09:00-19:00", closed: [tue], fee: 36, indoor: true, kids: false, note: "The pools on the towers' footprints are free; the museum below has timed entry." }
  - { name: Times Square, wiki: Times Square, at: [40.7575, -73.9858], area: Midtown, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, best: evening, note: "See the screens from the red steps above the TKTS discount theatre booth." }
  - { name: Museum of Modern Art, wiki: Museum of Modern Art, at: [40.7616, -73.9776], area: Midtown, kind: gallery, minutes: 135, hours: "10:30-17:30", fee: 30, indoor: true, kids: false, note: "Begin on the fifth floor with The Starry Night and Monet's Water Lilies." }
  - { name: High Line, wiki: High Line, at: [40.748, -74.0048], area: Chelsea, kind: park, minutes: 60, hours: "07:00-20:00", fee: 0, indoor: false, kids: true, note: "A planted freight viaduct running from Gansevoort Street to Hudson Yards." }
  - { name: American Museum of Natural History, wiki: American Museum of Natural History, at: [40.7813, -73.974], area: Upper West Side, kind: museum, minutes: 180, hours: "10:00-17:30", fee: 37, indoor: true, kids: true, note: "Dinosaurs fill the fourth floor; the blue whale hangs in the Hall of Ocean Life." }
  - { name: Top of the Rock, wiki: "30 Rockefeller Plaza", at: [40.7591, -73.9794], area: Midtown, kind: viewpoint, minutes: 75, hours: "09:00-22:00", fee: 45, indoor: false, kids: true, best: sunset, note: "Rockefeller Center's roof faces the Empire State one way, Central Park the other." }
  - { name: Grand Central Terminal, wiki: Grand Central Terminal, at: [40.7528, -73.9772], area: Midtown, kind: landmark, minutes: 35, fee: 0, indoor: true, kids: true, note: "Look up at the zodiac ceiling and try the whispering gallery by the Oyster Bar." }
  - { name: Greenwich Village, wiki: Greenwich Village, at: [40.7336, -74.0027], area: Greenwich Village, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Follow Bleecker, Grove and Christopher Streets past row houses and the Stonewall Inn." }
  - { name: Guggenheim Museum, wiki: Solomon R. Guggenheim Museum, at: [40.783, -73.959], area: Upper East Side, kind: gallery, minutes: 90, hours: "10:30-17:30", fee: 30, indoor: true, kids: false, note: "Frank Lloyd Wright's spiral ramp; ride to the top and walk down." }
  - { name: Dumbo, wiki: "Dumbo, Brooklyn", at: [40.7033, -73.9894], area: Brooklyn Waterfront, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: true, note: "Washington Street frames the Manhattan Bridge; a 1922 carousel turns by the river." }
  - { name: New York Public Library, wiki: New York Public Library Main Branch, at: [40.7532, -73.9822], area: Midtown, kind: landmark, minutes: 45, hours: "10:00-18:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "The free Treasures gallery holds the original Winnie-the-Pooh toys." }
  - { name: Wall Street, wiki: Wall Street, at: [40.7069, -74.0105], area: Lower Manhattan, kind: street, minutes: 45, fee: 0, indoor: false, kids: false, note: "Trinity Church, Federal Hall and the Stock Exchange stand within two blocks." }
  - { name: Chelsea Market, wiki: Chelsea Market, at: [40.7425, -74.0061], area: Chelsea, kind: market, minutes: 45, hours: "10:00-20:00", fee: 0, indoor: true, kids: true, note: "Food stalls in the biscuit factory where the Oreo was first made." }
  - { name: Whitney Museum of American Art, wiki: Whitney Museum, at: [40.7396, -74.0089], area: Chelsea, kind: gallery, minutes: 105, hours: "10:30-18:00", closed: [tue], fee: 30, indoor: true, kids: false, note: "Hopper and O'Keeffe, with terraces above the south end of the High Line." }
  - { name: St. Patrick's Cathedral, wiki: "St. Patrick's Cathedral (New York City)", at: [40.7586, -73.9762], area: Midtown, kind: worship, minutes: 25, hours: "07:00-20:00", fee: 0, indoor: true, kids: false, note: "Marble Gothic on Fifth Avenue; walk behind the altar to the Lady Chapel." }
  - { name: Staten Island Ferry, wiki: Staten Island Ferry, at: [40.701, -74.0131], area: Lower Manhattan, kind: viewpoint, minutes: 75, fee: 0, indoor: false, kids: true, best: sunset, note: "A free round trip past the Statue of Liberty; stand on the right going out." }
  - { name: SoHo, wiki: "SoHo, Manhattan", at: [40.7231, -74.0008], area: SoHo and Lower East Side, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "Greene Street has the longest run of cast-iron fronts, now mostly shops." }
  - { name: Chinatown, wiki: "Chinatown, Manhattan", at: [40.7158, -73.997], area: SoHo and Lower East Side, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: true, note: "Take Mott Street to crooked Doyers Street; Little Italy starts across Canal Street." }
  - { name: Washington Square Park, wiki: Washington Square Park, at: [40.7308, -73.9975], area: Greenwich Village, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "Buskers and chess players gather around the marble arch and fountain." }
  - { name: Frick Collection, wiki: Frick Collection, at: [40.7712, -73.9673], area: Upper East Side, kind: gallery, minutes: 90, hours: "11:00-17:30", closed: [tue], fee: 30, indoor: true, kids: false, note: "Three Vermeers in a steel magnate's mansion; no children under ten." }
  - { name: Tenement Museum, wiki: Lower East Side Tenement Museum, at: [40.7188, -73.99], area: SoHo and Lower East Side, kind: museum, minutes: 75, hours: "10:00-17:00", fee: 30, indoor: true, kids: false, note: "Immigrant families' restored flats, seen only on a booked tour." }
  - { name: Brooklyn Heights Promenade, wiki: Brooklyn Heights Promenade, at: [40.6975, -73.9969], area: Brooklyn Waterfront, kind: viewpoint, minutes: 35, fee: 0, indoor: false, kids: true, best: sunset, note: "Benches facing Lower Manhattan, with brownstone streets just behind." }
  - { name: Intrepid Museum, wiki: Intrepid Museum, at: [40.7648, -74.0008], area: Hell's Kitchen, kind: museum, minutes: 150, hours: "10:00-17:00", indoor: true, kids: true, note: "An aircraft carrier with the shuttle Enterprise on deck and a submarine alongside." }
  - { name: One World Observatory, wiki: One World Trade Center, at: [40.713, -74.0132], area: Lower Manhattan, kind: viewpoint, minutes: 70, hours: "10:00-19:00", indoor: true, kids: true, note: "Enclosed harbour views from the top of the city's tallest building." }
  - { name: Bryant Park, wiki: Bryant Park, at: [40.7536, -73.9832], area: Midtown, kind: park, minutes: 25, fee: 0, indoor: false, kids: true, note: "Loose chairs on a lawn in summer; a skating rink and stalls in winter." }
  - { name: Little Island, wiki: Little Island at Pier 55, at: [40.742, -74.0103], area: Chelsea, kind: park, minutes: 30, fee: 0, indoor: false, kids: true, note: "A hilly garden raised over the Hudson on concrete tulips." }
  - { name: "Morgan Library & Museum", wiki: "Morgan Library & Museum", at: [40.7492, -73.9814], area: Midtown, kind: museum, minutes: 75, hours: "10:30-17:00", closed: [mon], fee: 25, indoor: true, kids: false, note: "J. P. Morgan's three-tier library, with a Gutenberg Bible on show." }
  - { name: The Met Cloisters, wiki: The Cloisters, at: [40.8649, -73.9317], area: Upper Manhattan, kind: museum, minutes: 105, hours: "10:00-16:30", closed: [wed], fee: 30, indoor: true, kids: false, note: "Medieval cloisters and the Unicorn Tapestries on a hill above the Hudson." }
  - { name: Madison Square Park, wiki: Madison Square and Madison Square Park, at: [40.7422, -73.988], area: Flatiron, kind: square, minutes: 25, fee: 0, indoor: false, kids: true, note: "The south-west corner gives the head-on view of the Flatiron Building." }
  - { name: Lincoln Center, wiki: Lincoln Center, at: [40.7725, -73.9839], area: Upper West Side, kind: theatre, minutes: 30, fee: 0, indoor: false, kids: false, note: "The opera house, ballet theatre and concert hall share one fountain plaza." }
  - { name: Cathedral of St. John the Divine, wiki: Cathedral of St. John the Divine, at: [40.8038, -73.9619], area: Harlem and Morningside, kind: worship, minutes: 45, hours: "12:00-17:00", indoor: true, kids: false, note: "A vast cathedral begun in 1892 and still unfinished, with a Keith Haring altarpiece." }
  - { name: Harlem, wiki: Harlem, at: [40.809, -73.9483], area: Harlem and Morningside, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: false, note: "Pass the Apollo's marquee on 125th Street, then walk north to Strivers' Row." }
  - { name: Brooklyn Museum, wiki: Brooklyn Museum, at: [40.6712, -73.9636], area: Prospect Park, kind: museum, minutes: 120, hours: "11:00-18:00", closed: [mon, tue], indoor: true, kids: false, note: "Go for the Egyptian galleries and Judy Chicago's The Dinner Party." }
  - { name: Brooklyn Botanic Garden, wiki: Brooklyn Botanic Garden, at: [40.6694, -73.9625], area: Prospect Park, kind: garden, minutes: 90, hours: "10:00-15:30", closed: [mon], fee: 22, indoor: false, kids: true, note: "Cherry trees flower in April around the Japanese pond and the esplanade." }
  - { name: Prospect Park, wiki: "Prospect Park (Brooklyn)", at: [40.6617, -73.9708], area: Prospect Park, kind: park, minutes: 75, fee: 0, indoor: false, kids: true, note: "Enter at Grand Army Plaza and follow the Long Meadow to the Ravine." }
  - { name: Roosevelt Island Tramway, wiki: Roosevelt Island Tramway, at: [40.7612, -73.9642], area: Upper East Side, kind: viewpoint, minutes: 50, hours: "07:00-22:00", fee: 6, indoor: false, kids: true, note: "A cable car over the East River for one subway fare each way." }
  - { name: Union Square Greenmarket, wiki: "Union Square, Manhattan", at: [40.7359, -73.9906], area: Flatiron, kind: market, minutes: 30, hours: "08:00-18:00", closed: [tue, thu, sun], fee: 0, indoor: false, kids: true, best: morning, note: "Regional farmers sell cider, cheese and bread four days a week." }
  - { name: Williamsburg, wiki: "Williamsburg, Brooklyn", at: [40.715, -73.96], area: Williamsburg, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: false, note: "Browse Bedford Avenue, then see the old sugar refinery from Domino Park." }
  - { name: Coney Island, wiki: Coney Island, at: [40.574, -73.9786], area: Coney Island, kind: amusement, minutes: 180, indoor: false, kids: true, months: [5, 6, 7, 8, 9], note: "Boardwalk, beach and the wooden Cyclone coaster of 1927; pay by the ride." }
  - { name: Bronx Zoo, wiki: Bronx Zoo, at: [40.8506, -73.877], area: The Bronx, kind: zoo, minutes: 240, hours: "10:00-16:30", indoor: false, kids: true, note: "Too big for one visit: start with the Congo Gorilla Forest and Tiger Mountain." }
foodAreas:
  - { name: Hell's Kitchen, at: [40.7625, -73.9898], note: "Ninth Avenue's Thai, Italian and Mexican rooms, handy before a show." }
  - { name: Koreatown, at: [40.7477, -73.9869], note: "Barbecue and tofu stew on several floors of 32nd Street, open late." }
  - { name: Chelsea Market, at: [40.7425, -74.0061], note: "Tacos, lobster and hand-pulled noodles at counters." }
  - { name: the West Village, at: [40.732, -74.003], note: "Pizza by the slice and small bistros around Bleecker Street." }
  - { name: Chinatown, at: [40.715, -73.9984], note: "Dim sum, roast duck and dumplings; bring some cash." }
  - { name: the Lower East Side, at: [40.7212, -73.9877], note: "Pastrami, bagels with lox and small wine bars." }
  - { name: the Financial District, at: [40.7043, -74.0103], note: "Stone Street fills with shared outdoor tables in warm months." }
  - { name: Dumbo, at: [40.7027, -73.9915], note: "Coal-oven pizza and a riverside food hall." }
  - { name: the Upper West Side, at: [40.7838, -73.9778], note: "Delis and family restaurants along Amsterdam Avenue." }
  - { name: the Upper East Side, at: [40.777, -73.957], note: "Diners and trattorias on Lexington and Third, away from museum prices." }
  - { name: Harlem, at: [40.8085, -73.9448], note: "Fried chicken, greens and West African cooking around Lenox Avenue." }
  - { name: Park Slope, at: [40.6765, -73.9745], note: "Neighbourhood restaurants on Fifth and Seventh Avenues." }
  - { name: Williamsburg, at: [40.7175, -73.958], note: "Pizzerias, steak and bakeries off Bedford Avenue." }
dayTrips:
  - { name: Dia Beacon, wiki: Dia Beacon, at: [41.5002, -73.9825], mode: rail, travelMinutes: 100, minutes: 270, fare: 40, fee: 25, closed: [tue, wed, thu], note: "Room-sized minimalist art, reached by a train that follows the Hudson." }
  - { name: Philadelphia, wiki: Philadelphia, at: [39.9496, -75.1503], mode: rail, travelMinutes: 90, minutes: 360, fare: 90, fee: 0, closed: [], note: "Independence Hall, the Liberty Bell and lunch at Reading Terminal Market." }
  - { name: Cold Spring, wiki: "Cold Spring, New York", at: [41.419, -73.9545], mode: rail, travelMinutes: 80, minutes: 300, fare: 36, fee: 0, closed: [], note: "A river village of antique shops with Hudson Highlands trails close by." }
  - { name: Princeton, wiki: "Princeton, New Jersey", at: [40.3487, -74.659], mode: rail, travelMinutes: 85, minutes: 270, fare: 40, fee: 0, closed: [], note: "Walk the Gothic campus and see the university's free art museum." }
tips:
  - "Tap the same bank card or phone for every subway ride, since OMNY caps what each card pays in a week."
  - "Check whether a train is local or express, and whether the entrance is for uptown or downtown, before you pay."
  - "Weekend track work reroutes many subway lines, so check the MTA's service status that morning."
  - "Buy Statue of Liberty tickets from the official ferry operator or at Castle Clinton, never from street sellers."
  - "The TKTS booths in Times Square and at Lincoln Center sell same-day Broadway seats at a discount."
  - "Menu prices leave out sales tax of almost 9% and a tip of 18 to 22%."
  - "From JFK, the AirTrain to Jamaica and then the Long Island Rail Road usually beats a taxi to Midtown."
  - "Twenty north-south blocks make about a mile, and the blocks between avenues are roughly three times as long."
  - "Book an observation deck for an hour before sunset to see both day and night views."
  - "Costumed characters in Times Square expect payment for a photo, and pedicabs charge by the minute."
