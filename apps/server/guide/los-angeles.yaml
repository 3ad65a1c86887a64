name: Los Angeles
aliases: [LA]
country: US
center: [34.0522, -118.2437]
timeZone: America/Los_Angeles
currency: USD
airports: [LAX, BUR, LGB]
getAround: car
base: { name: West Hollywood, at: [34.09, -118.3617] }
costs: { lunch: 24, dinner: 50, transitRide: 1.75, taxiKm: 2.2, room: 260 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Griffith Observatory, wiki: Griffith Observatory, at: [34.1184, -118.3004], area: Griffith Park, kind: viewpoint, minutes: 105, hours: "12:00-22:00", closed: [mon], fee: 0, indoor: false, kids: true, best: sunset, note: "Terraces over the basin and the Hollywood Sign; public telescopes after dark." }
  - { name: Getty Center, wiki: Getty Center, at: [34.0775, -118.475], area: Brentwood and Westwood, kind: museum, minutes: 180, hours: "10:00-17:30", closed: [mon], fee: 0, indoor: true, kids: false, note: "A tram climbs to Van Gogh's Irises and the Central Garden; reserve a free slot." }
  - { name: Santa Monica Pier, wiki: Santa Monica Pier, at: [34.0086, -118.4986], area: Santa Monica, kind: landmark, minutes: 75, fee: 0, indoor: false, kids: true, best: sunset, note: "A Ferris wheel, a 1920s carousel and the sign marking the end of Route 66." }
  - { name: Hollywood Walk of Fame, wiki: Hollywood Walk of Fame, at: [34.1016, -118.337], area: Hollywood, kind: street, minutes: 45, fee: 0, indoor: false, kids: true, note: "The best-known stars lie between La Brea Avenue and Vine Street." }
  - { name: Universal Studios Hollywood, wiki: Universal Studios Hollywood, at: [34.1381, -118.3534], area: Studio District, kind: amusement, minutes: 420, hours: "10:00-18:00", indoor: false, kids: true, note: "Start on the Lower Lot for Super Nintendo World, then take the Studio Tour." }
  - { name: Venice Beach Boardwalk, at: [33.9855, -118.473], area: Venice, kind: beach, minutes: 90, fee: 0, indoor: false, kids: true, note: "Watch the skate bowls and the Muscle Beach gym; go in daylight." }
  - { name: Los Angeles County Museum of Art, wiki: Los Angeles County Museum of Art, at: [34.0633, -118.3592], area: Miracle Mile, kind: gallery, minutes: 150, hours: "11:00-18:00", closed: [wed], fee: 30, indoor: true, kids: false, note: "Art of every period behind Urban Light, a grid of 202 old street lamps." }
  - { name: The Broad, wiki: The Broad, at: [34.0544, -118.2506], area: Downtown, kind: gallery, minutes: 90, hours: "11:00-17:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Warhol, Basquiat and Koons; Kusama's mirror room needs its own reservation." }
  - { name: Warner Bros. Studio Tour, wiki: Warner Bros. Studio Tour Hollywood, at: [34.151, -118.336], area: Studio District, kind: landmark, minutes: 180, hours: "09:00-17:00", indoor: false, kids: true, note: "A cart tour of working backlots and sound stages; book ahead, ages five and up." }
  - { name: Academy Museum of Motion Pictures, wiki: Academy Museum of Motion Pictures, at: [34.0634, -118.3608], area: Miracle Mile, kind: museum, minutes: 120, hours: "10:00-18:00", closed: [tue], fee: 25, indoor: true, kids: true, note: "Props, costumes and Oscars, with a terrace under a glass dome." }
  - { name: Walt Disney Concert Hall, wiki: Walt Disney Concert Hall, at: [34.0553, -118.2498], area: Downtown, kind: theatre, minutes: 40, fee: 0, indoor: false, kids: false, note: "Climb the outside stairs to a garden tucked among Gehry's steel sails." }
  - { name: TCL Chinese Theatre, wiki: Grauman's Chinese Theatre, at: [34.102, -118.341], area: Hollywood, kind: theatre, minutes: 25, fee: 0, indoor: false, kids: true, note: "The forecourt of stars' hand and footprints is free to enter." }
  - { name: Lake Hollywood Park, at: [34.127, -118.3258], area: Hollywood, kind: viewpoint, minutes: 30, fee: 0, indoor: false, kids: true, best: morning, note: "The closest easy view of the Hollywood Sign, with no hike needed." }
  - { name: Rodeo Drive, wiki: Rodeo Drive, at: [34.069, -118.403], area: Beverly Hills, kind: street, minutes: 45, fee: 0, indoor: false, kids: false, note: "Three blocks of fashion houses; the Beverly Hills sign is at the north end." }
  - { name: Grand Central Market, wiki: Grand Central Market, at: [34.0508, -118.249], area: Downtown, kind: market, minutes: 50, hours: "08:00-21:00", fee: 0, indoor: true, kids: true, note: "Neon-signed food stalls in a hall trading since 1917." }
  - { name: Venice Canals, wiki: Venice Canal Historic District, at: [33.9836, -118.4677], area: Venice, kind: neighbourhood, minutes: 40, fee: 0, indoor: false, kids: false, note: "Footpaths and white bridges along the waterways dug in 1905." }
  - { name: Getty Villa, wiki: Getty Villa, at: [34.0459, -118.5649], area: Pacific Palisades, kind: museum, minutes: 135, hours: "10:00-17:00", closed: [tue, wed, thu], fee: 0, indoor: true, kids: false, note: "Greek and Roman art in a copy of a Herculaneum villa; reserve a free slot." }
  - { name: California Science Center, wiki: California Science Center, at: [34.0158, -118.2862], area: Exposition Park, kind: museum, minutes: 135, hours: "10:00-17:00", fee: 0, indoor: true, kids: true, note: "Hands-on galleries and a kelp tank; check ahead whether Endeavour is on view." }
  - { name: Original Farmers Market, wiki: "Farmers Market (Los Angeles)", at: [34.072, -118.3603], area: Miracle Mile, kind: market, minutes: 60, hours: "10:00-19:00", fee: 0, indoor: false, kids: true, note: "Food counters under awnings since 1934, next door to the Grove's shops." }
  - { name: The Huntington, wiki: Huntington Library, at: [34.1272, -118.11], area: Pasadena, kind: garden, minutes: 210, hours: "10:00-17:00", closed: [tue], indoor: false, kids: true, note: "Desert, Chinese and Japanese gardens, plus Gainsborough's Blue Boy." }
  - { name: Natural History Museum, wiki: Natural History Museum of Los Angeles County, at: [34.017, -118.2888], area: Exposition Park, kind: museum, minutes: 135, hours: "09:30-17:00", closed: [tue], fee: 18, indoor: true, kids: true, note: "Three T. rex skeletons show the animal growing from baby to near adult." }
  - { name: Petersen Automotive Museum, wiki: Petersen Automotive Museum, at: [34.062, -118.3612], area: Miracle Mile, kind: museum, minutes: 105, hours: "10:00-17:00", indoor: true, kids: true, note: "Film cars and lowriders; the basement Vault takes a separate ticket." }
  - { name: Runyon Canyon, wiki: Runyon Canyon Park, at: [34.1106, -118.3504], area: Hollywood, kind: nature, minutes: 90, fee: 0, indoor: false, kids: false, best: morning, note: "A steep, unshaded loop with city views; carry water." }
  - { name: Bradbury Building, wiki: Bradbury Building, at: [34.0505, -118.2479], area: Downtown, kind: landmark, minutes: 15, hours: "10:00-14:00", fee: 0, indoor: true, kids: false, note: "The skylit iron atrium seen in Blade Runner; visitors stay on the ground floor." }
  - { name: Olvera Street, wiki: Olvera Street, at: [34.0575, -118.2379], area: El Pueblo and Little Tokyo, kind: street, minutes: 40, fee: 0, indoor: false, kids: true, note: "Mexican stalls around the Ávila Adobe, the city's oldest standing house." }
  - { name: Little Tokyo, wiki: "Little Tokyo, Los Angeles", at: [34.0494, -118.2405], area: El Pueblo and Little Tokyo, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: true, note: "Mochi shops and ramen counters around Japanese Village Plaza." }
  - { name: Union Station, wiki: Los Angeles Union Station, at: [34.0562, -118.2365], area: El Pueblo and Little Tokyo, kind: landmark, minutes: 20, fee: 0, indoor: true, kids: false, note: "A 1939 waiting hall with tiled floors, leather seats and garden patios." }
  - { name: Angels Flight, wiki: Angels Flight, at: [34.0513, -118.2502], area: Downtown, kind: landmark, minutes: 15, hours: "07:00-22:00", indoor: false, kids: true, note: "A one-block funicular of 1901 from the market up to Bunker Hill." }
  - { name: Abbot Kinney Boulevard, wiki: Abbot Kinney Boulevard, at: [33.991, -118.4665], area: Venice, kind: street, minutes: 50, fee: 0, indoor: false, kids: false, note: "A mile of boutiques, murals and coffee shops." }
  - { name: Norton Simon Museum, wiki: Norton Simon Museum, at: [34.1462, -118.1592], area: Pasadena, kind: gallery, minutes: 105, hours: "12:00-17:00", closed: [tue, wed], fee: 20, indoor: true, kids: false, note: "Degas bronzes, Rembrandt and South Asian sculpture around a lily pond." }
  - { name: Palisades Park, wiki: "Palisades Park (Santa Monica)", at: [34.023, -118.5093], area: Santa Monica, kind: park, minutes: 35, fee: 0, indoor: false, kids: true, best: sunset, note: "A palm-lined path along the bluff above the beach." }
  - { name: Hollyhock House, wiki: Hollyhock House, at: [34.1, -118.2945], area: Los Feliz, kind: landmark, minutes: 60, hours: "11:00-16:00", closed: [sun, mon, tue, wed], indoor: true, kids: false, note: "Frank Lloyd Wright's first house in the city, on an olive hill; book ahead." }
  - { name: Museum of Contemporary Art, wiki: "Museum of Contemporary Art, Los Angeles", at: [34.0533, -118.2505], area: Downtown, kind: gallery, minutes: 60, hours: "11:00-17:00", closed: [mon, tue, wed], indoor: true, kids: false, note: "Postwar art in sunken galleries, with a strong group of Rothkos." }
  - { name: Paramount Studio Tour, at: [34.0836, -118.32], area: Hollywood, kind: landmark, minutes: 120, indoor: false, kids: true, note: "A booked tour of the last major studio still in Hollywood; ages ten and up." }
  - { name: Hollywood Forever Cemetery, wiki: Hollywood Forever Cemetery, at: [34.0889, -118.319], area: Hollywood, kind: park, minutes: 50, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "Graves of Judy Garland and Rudolph Valentino among lakes and peacocks." }
  - { name: Hammer Museum, wiki: Hammer Museum, at: [34.0594, -118.4436], area: Brentwood and Westwood, kind: gallery, minutes: 75, hours: "11:00-18:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "UCLA's free museum, known for shows of new local artists." }
  - { name: Sunset Strip, wiki: Sunset Strip, at: [34.0915, -118.381], area: West Hollywood, kind: street, minutes: 50, fee: 0, indoor: false, kids: false, best: evening, note: "Giant billboards and the clubs where the Doors and Guns N' Roses started." }
  - { name: Melrose Avenue, wiki: Melrose Avenue, at: [34.0836, -118.355], area: West Hollywood, kind: street, minutes: 60, fee: 0, indoor: false, kids: false, note: "Vintage clothes, trainer shops and painted walls east of Fairfax." }
  - { name: Greystone Mansion Gardens, wiki: Greystone Mansion, at: [34.092, -118.4016], area: Beverly Hills, kind: garden, minutes: 50, hours: "10:00-17:00", fee: 0, indoor: false, kids: false, note: "Terraced grounds of an oil heir's house; sometimes shut for filming." }
  - { name: Watts Towers, wiki: Watts Towers, at: [33.9387, -118.2411], area: Watts, kind: landmark, minutes: 45, indoor: false, kids: false, note: "Steel and mosaic spires built by one man over 33 years; check tour days." }
  - { name: Autry Museum of the American West, wiki: Autry Museum of the American West, at: [34.1486, -118.2813], area: Griffith Park, kind: museum, minutes: 90, hours: "10:00-16:00", closed: [mon], indoor: true, kids: true, note: "Native American art, ranching history and the making of the Western." }
  - { name: Los Angeles Zoo, wiki: Los Angeles Zoo, at: [34.148, -118.289], area: Griffith Park, kind: zoo, minutes: 180, hours: "10:00-16:00", indoor: false, kids: true, note: "Gorillas, orangutans and a reptile house on a hilly site; go early in summer." }
  - { name: Echo Park Lake, at: [34.0729, -118.2606], area: Echo Park, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, note: "Swan pedal boats and lotus beds in front of the downtown skyline." }
foodAreas:
  - { name: Downtown, at: [34.0508, -118.249], note: "Tacos, pupusas and egg sandwiches in and around Grand Central Market." }
  - { name: Little Tokyo, at: [34.0494, -118.2405], note: "Ramen, sushi and Japanese sweets." }
  - { name: Koreatown, at: [34.0635, -118.301], note: "Table-top barbecue and stews, served late." }
  - { name: Thai Town, at: [34.1017, -118.305], note: "Boat noodles and southern Thai curries below Griffith Park." }
  - { name: Hollywood, at: [34.0995, -118.33], note: "Old grills and newer rooftops around Cahuenga Boulevard." }
  - { name: the Original Farmers Market, at: [34.072, -118.3603], note: "Gumbo, tacos and pie at shared tables." }
  - { name: Santa Monica, at: [34.016, -118.4965], note: "Seafood and produce-led menus near Third Street." }
  - { name: Venice, at: [33.991, -118.4665], note: "Bakeries, pizza and patios on Abbot Kinney." }
  - { name: Sawtelle Japantown, at: [34.04, -118.4428], note: "Dipping noodles and curry, a short drive from the Getty." }
  - { name: West Hollywood, at: [34.0845, -118.383], note: "Terraces along Santa Monica Boulevard and Melrose." }
  - { name: Old Pasadena, at: [34.1458, -118.1505], note: "Restaurants in brick alleys off Colorado Boulevard." }
  - { name: Toluca Lake, at: [34.1522, -118.352], note: "Diners and bistros on Riverside Drive, near the studios." }
dayTrips:
  - { name: Disneyland, wiki: Disneyland, at: [33.8121, -117.919], mode: car, travelMinutes: 60, minutes: 480, fare: 35, fee: 170, closed: [], note: "The original Disney park; tickets are dated and need a park reservation." }
  - { name: Malibu, wiki: "Malibu, California", at: [34.006, -118.806], mode: car, travelMinutes: 60, minutes: 270, fare: 20, fee: 0, closed: [], note: "Point Dume's cliff path and the sea stacks of El Matador Beach." }
  - { name: Santa Barbara, wiki: "Santa Barbara, California", at: [34.4208, -119.6982], mode: rail, travelMinutes: 160, minutes: 300, fare: 70, fee: 0, closed: [], note: "A coastal train to the mission, the courthouse tower and the wharf." }
  - { name: Catalina Island, wiki: "Avalon, California", at: [33.3428, -118.3278], mode: ferry, travelMinutes: 120, minutes: 330, fare: 95, fee: 0, closed: [], note: "Sail from Long Beach to Avalon for snorkelling and the Art Deco Casino." }
tips:
  - "Plan each day around one district, as crossing the city can take 90 minutes at rush hour."
  - "Read every parking sign on the pole, because street-cleaning and permit rules are strictly ticketed."
  - "At LAX, taxis and ride-hailing cars collect from the LAX-it lot, so follow the signs from arrivals."
  - "The Getty sites are free but need timed reservations, and parking is charged."
  - "Take the DASH bus from Vermont/Sunset station to Griffith Observatory to avoid the parking queue."
  - "Metro's B Line links Downtown, Hollywood and Universal City, and the E Line runs to Santa Monica."
  - "Beaches are often grey until midday in May and June."
  - "You cannot walk up to the Hollywood Sign itself, only to viewpoints in front of and behind it."
  - "Refuse CDs and photos offered on Hollywood Boulevard unless you mean to pay."
  - "Add about 10% tax and an 18 to 20% tip to menu prices, and check for a service charge first."
