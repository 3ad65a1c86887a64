name: Miami
aliases: [Miami Beach]
country: US
center: [25.7743, -80.1937]
timeZone: America/New_York
currency: USD
airports: [MIA, FLL]
getAround: taxi
base: { name: South Beach, at: [25.782, -80.133] }
costs: { lunch: 25, dinner: 58, transitRide: 2.25, taxiKm: 2.2, room: 260 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Art Deco District, wiki: "Ocean Drive (South Beach)", at: [25.7767, -80.1314], area: South Beach, kind: street, minutes: 75, fee: 0, indoor: false, kids: false, note: "Pastel 1930s hotels on Ocean Drive; the neon comes on at dusk." }
  - { name: South Beach, wiki: South Beach, at: [25.781, -80.1285], area: South Beach, kind: beach, minutes: 135, fee: 0, indoor: false, kids: true, best: morning, note: "Wide sand and painted lifeguard towers behind Lummus Park." }
  - { name: Wynwood Walls, wiki: Wynwood Walls, at: [25.801, -80.1994], area: Wynwood, kind: gallery, minutes: 75, hours: "11:00-18:00", indoor: false, kids: true, note: "A ticketed yard of murals, with many more free in the surrounding blocks." }
  - { name: Vizcaya Museum and Gardens, wiki: Vizcaya Museum and Gardens, at: [25.7444, -80.2105], area: Coconut Grove, kind: palace, minutes: 120, hours: "09:30-16:30", closed: [tue], fee: 25, indoor: false, kids: false, note: "An Italianate winter villa with formal gardens and a stone barge in the bay." }
  - { name: Little Havana, wiki: Little Havana, at: [25.7655, -80.2195], area: Little Havana, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: false, note: "Domino players, cigar rollers and coffee windows along Calle Ocho." }
  - { name: Pérez Art Museum Miami, wiki: Pérez Art Museum Miami, at: [25.7859, -80.1862], area: Downtown, kind: gallery, minutes: 90, hours: "11:00-18:00", closed: [tue, wed], indoor: true, kids: false, note: "Caribbean and Latin American art behind a bayside veranda." }
  - { name: Frost Science, wiki: Phillip and Patricia Frost Museum of Science, at: [25.7852, -80.188], area: Downtown, kind: museum, minutes: 150, hours: "10:00-17:00", indoor: true, kids: true, note: "A planetarium and a three-level aquarium with sharks seen from below." }
  - { name: South Pointe Park, wiki: South Pointe Park, at: [25.7655, -80.134], area: South Beach, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "A pier and lawns from which to watch cruise ships leave port." }
  - { name: Cape Florida, wiki: Bill Baggs Cape Florida State Park, at: [25.67, -80.156], area: Key Biscayne, kind: beach, minutes: 150, hours: "08:00-17:00", indoor: false, kids: true, note: "A quiet beach by an 1825 lighthouse; entry is charged per car." }
  - { name: Design District, wiki: Miami Design District, at: [25.813, -80.1925], area: Wynwood, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "Public sculpture and showpiece façades between fashion shops." }
  - { name: Fairchild Tropical Botanic Garden, wiki: Fairchild Tropical Botanic Garden, at: [25.677, -80.273], area: Coral Gables, kind: garden, minutes: 135, hours: "10:00-17:00", fee: 25, indoor: false, kids: true, note: "Palms, a rainforest walk and a butterfly house; a tram circles the lakes." }
  - { name: Lincoln Road, wiki: Lincoln Road, at: [25.7906, -80.137], area: South Beach, kind: street, minutes: 45, fee: 0, indoor: false, kids: true, note: "A pedestrian street of cafés and fountains with a Sunday market." }
  - { name: Bayfront Park, wiki: Bayfront Park, at: [25.7753, -80.186], area: Downtown, kind: park, minutes: 40, fee: 0, indoor: false, kids: true, note: "Bay cruises leave from the marina at its north end." }
  - { name: Rubell Museum, wiki: Rubell Museum, at: [25.7955, -80.21], area: Wynwood, kind: gallery, minutes: 90, hours: "11:30-17:30", closed: [mon, tue], indoor: true, kids: false, note: "Haring, Basquiat and Kusama rooms in converted warehouses." }
  - { name: Coconut Grove, wiki: Coconut Grove, at: [25.728, -80.242], area: Coconut Grove, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: true, note: "Miami's oldest quarter, with banyan-shaded streets and a sailing harbour." }
  - { name: Holocaust Memorial, wiki: Holocaust Memorial of the Greater Miami Jewish Federation, at: [25.7955, -80.1362], area: South Beach, kind: landmark, minutes: 30, hours: "10:00-17:00", fee: 0, indoor: false, kids: false, note: "A bronze arm covered in figures rises from a lily pond." }
foodAreas:
  - { name: Little Havana, at: [25.7655, -80.219], note: "Cuban sandwiches, croquetas and ropa vieja." }
  - { name: Wynwood, at: [25.8, -80.199], note: "Taco yards, bakeries and breweries." }
  - { name: Española Way, at: [25.7869, -80.133], note: "Outdoor tables on a short pedestrian street." }
  - { name: Brickell, at: [25.7645, -80.1935], note: "Ceviche and steak among the towers." }
  - { name: Coconut Grove, at: [25.728, -80.242], note: "Shaded terraces and seafood by the marina." }
  - { name: Key Biscayne, at: [25.6935, -80.163], note: "Latin cafés along Crandon Boulevard." }
dayTrips:
  - { name: Everglades at Shark Valley, wiki: Shark Valley, at: [25.757, -80.766], mode: car, travelMinutes: 70, minutes: 240, fare: 30, fee: 35, closed: [], note: "Alligators beside a 24 km tram and cycle loop; non-resident surcharges may apply." }
  - { name: Key Largo, wiki: John Pennekamp Coral Reef State Park, at: [25.125, -80.407], mode: car, travelMinutes: 85, minutes: 300, fare: 35, fee: 5, closed: [], note: "Snorkel or take a glass-bottom boat over the reef; boats are booked separately." }
  - { name: Fort Lauderdale, wiki: "Fort Lauderdale, Florida", at: [26.119, -80.137], mode: rail, travelMinutes: 45, minutes: 300, fare: 40, fee: 0, closed: [], note: "Las Olas Boulevard, canal water taxis and Bonnet House." }
tips:
  - "Many restaurants add an 18 to 20% service charge, so read the bill before tipping."
  - "Ask the price of drinks and daily specials on Ocean Drive before you order."
  - "The Metromover downtown and the Miami Beach trolleys are free."
  - "Hotels often add a nightly resort fee and steep valet parking to the quoted rate."
  - "Hurricane season runs from June to November, with storms on most summer afternoons."
  - "A purple beach flag warns of jellyfish, and a red one of dangerous currents."
