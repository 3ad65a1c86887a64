name: Sydney
country: AU
center: [-33.8688, 151.2093]
timeZone: Australia/Sydney
currency: AUD
airports: [SYD]
getAround: transit
base: { name: City Centre, at: [-33.8688, 151.207] }
costs: { lunch: 28, dinner: 60, transitRide: 4.3, taxiKm: 2.6, room: 290 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Sydney Opera House, wiki: Sydney Opera House, at: [-33.8568, 151.2151], area: Circular Quay, kind: theatre, minutes: 90, hours: "09:00-17:00", fee: 50, indoor: true, kids: false, note: "Walk round the sails for free, or take the hour's tour of the halls." }
  - { name: Sydney Harbour Bridge, wiki: Sydney Harbour Bridge, at: [-33.8523, 151.2108], area: The Rocks, kind: landmark, minutes: 60, fee: 0, indoor: false, kids: true, note: "The eastern footway is free; steps and a lift rise from Cumberland Street." }
  - { name: Bondi Beach, wiki: Bondi Beach, at: [-33.891, 151.2777], area: Bondi, kind: beach, minutes: 105, fee: 0, indoor: false, kids: true, best: morning, note: "Swim between the flags at the calmer north end, or in the Icebergs pool." }
  - { name: Royal Botanic Garden, wiki: "Royal Botanic Garden, Sydney", at: [-33.8642, 151.2166], area: Botanic Garden, kind: garden, minutes: 75, hours: "07:00-17:00", fee: 0, indoor: false, kids: true, note: "Follow the sea wall round Farm Cove from the Opera House." }
  - { name: The Rocks, wiki: "The Rocks, New South Wales", at: [-33.8599, 151.2085], area: The Rocks, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Convict-era lanes, sandstone pubs and a weekend market." }
  - { name: Manly Beach, wiki: Manly Beach, at: [-33.797, 151.2885], area: Manly, kind: beach, minutes: 150, fee: 0, indoor: false, kids: true, note: "Take the ferry from Circular Quay, then walk on to sheltered Shelly Beach." }
  - { name: Bondi to Coogee Walk, at: [-33.8955, 151.2745], area: Bondi, kind: nature, minutes: 150, fee: 0, indoor: false, kids: false, note: "Six kilometres of cliff path by Tamarama, Bronte and Clovelly; little shade." }
  - { name: Taronga Zoo, wiki: Taronga Zoo, at: [-33.8433, 151.2411], area: Mosman, kind: zoo, minutes: 210, hours: "09:30-16:30", indoor: false, kids: true, note: "Koalas and giraffes above the harbour; start at the top and walk down to the ferry." }
  - { name: Art Gallery of New South Wales, wiki: Art Gallery of New South Wales, at: [-33.8687, 151.2173], area: Botanic Garden, kind: gallery, minutes: 120, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "Two buildings; see the Aboriginal art and the wartime oil tank below the new one." }
  - { name: Mrs Macquarie's Chair, wiki: Mrs Macquarie's Chair, at: [-33.8597, 151.2226], area: Botanic Garden, kind: viewpoint, minutes: 25, fee: 0, indoor: false, kids: false, best: sunset, note: "The point from which the Opera House and the bridge line up in one view." }
  - { name: Darling Harbour, wiki: Darling Harbour, at: [-33.8735, 151.2005], area: Darling Harbour, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: true, note: "Cross Pyrmont Bridge and circle the water to the big playground." }
  - { name: Queen Victoria Building, wiki: Queen Victoria Building, at: [-33.8718, 151.2067], area: City Centre, kind: landmark, minutes: 35, hours: "11:00-17:00", fee: 0, indoor: true, kids: false, note: "An 1898 arcade with stained glass, tiled floors and two hanging clocks." }
  - { name: Museum of Contemporary Art, wiki: Museum of Contemporary Art Australia, at: [-33.86, 151.209], area: Circular Quay, kind: gallery, minutes: 75, hours: "10:00-17:00", closed: [tue], fee: 20, indoor: true, kids: false, note: "Living Australian artists, and a roof café facing the Opera House." }
  - { name: Hyde Park Barracks, wiki: "Hyde Park Barracks, Sydney", at: [-33.8696, 151.2127], area: Hyde Park, kind: museum, minutes: 90, hours: "10:00-17:00", indoor: true, kids: true, note: "An audio trail through the hammock rooms where convicts slept." }
  - { name: Watsons Bay and South Head, wiki: Watsons Bay, at: [-33.843, 151.2825], area: Eastern Harbour, kind: nature, minutes: 120, fee: 0, indoor: false, kids: true, note: "See the cliffs of the Gap, then walk past Camp Cove to the striped lighthouse." }
  - { name: Australian Museum, wiki: Australian Museum, at: [-33.8743, 151.2132], area: Hyde Park, kind: museum, minutes: 105, hours: "10:00-17:00", fee: 0, indoor: true, kids: true, note: "Dinosaurs, minerals and First Nations and Pacific collections." }
  - { name: Barangaroo Reserve, at: [-33.857, 151.2015], area: The Rocks, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "A container wharf rebuilt as a sandstone headland with native plants." }
  - { name: Australian National Maritime Museum, wiki: Australian National Maritime Museum, at: [-33.8693, 151.1986], area: Darling Harbour, kind: museum, minutes: 120, hours: "10:00-16:00", indoor: true, kids: true, note: "Board a submarine, a destroyer and a replica of Cook's Endeavour." }
  - { name: SEA LIFE Sydney Aquarium, wiki: Sea Life Sydney Aquarium, at: [-33.8696, 151.2021], area: Darling Harbour, kind: aquarium, minutes: 100, hours: "10:00-16:00", indoor: true, kids: true, note: "Glass tunnels under sharks and rays; cheaper when booked online." }
  - { name: Sydney Tower Eye, wiki: Sydney Tower, at: [-33.8705, 151.2089], area: City Centre, kind: viewpoint, minutes: 50, hours: "10:00-18:00", indoor: true, kids: true, note: "An enclosed deck at 250 m that sees to the Blue Mountains on clear days." }
  - { name: Cockatoo Island, wiki: "Cockatoo Island (New South Wales)", at: [-33.8475, 151.172], area: Inner Harbour, kind: ruins, minutes: 180, fee: 0, indoor: false, kids: true, ferry: true, note: "Convict cells, tunnels and shipyard halls, a short public ferry ride away." }
  - { name: Observatory Hill, wiki: Sydney Observatory, at: [-33.8596, 151.2047], area: The Rocks, kind: viewpoint, minutes: 25, fee: 0, indoor: false, kids: false, best: sunset, note: "Fig trees and a bandstand facing the bridge, beside the 1858 observatory." }
  - { name: Chinese Garden of Friendship, wiki: Chinese Garden of Friendship, at: [-33.8765, 151.2028], area: Darling Harbour, kind: garden, minutes: 45, hours: "10:00-17:00", fee: 12, indoor: false, kids: true, note: "Koi ponds, pavilions and a teahouse on the edge of Chinatown." }
  - { name: St Mary's Cathedral, wiki: "St Mary's Cathedral, Sydney", at: [-33.8712, 151.2133], area: Hyde Park, kind: worship, minutes: 25, hours: "07:00-18:00", fee: 0, indoor: true, kids: false, note: "Golden sandstone Gothic, with a terrazzo Creation floor in the crypt." }
  - { name: Anzac Memorial, wiki: Anzac Memorial, at: [-33.8757, 151.2109], area: Hyde Park, kind: landmark, minutes: 30, hours: "09:00-17:00", fee: 0, indoor: true, kids: false, note: "An Art Deco shrine at the south end of Hyde Park's avenue of figs." }
  - { name: Sydney Fish Market, wiki: Sydney Fish Market, at: [-33.875, 151.1905], area: Pyrmont and Glebe, kind: market, minutes: 60, hours: "07:00-16:00", fee: 0, indoor: true, kids: true, best: morning, note: "Oysters, prawns and sashimi on Blackwattle Bay; guard your plate from the gulls." }
  - { name: Luna Park, wiki: Luna Park Sydney, at: [-33.8476, 151.21], area: North Shore, kind: amusement, minutes: 120, closed: [tue, wed], indoor: false, kids: true, note: "A 1935 funfair behind a giant face; opening days vary outside school holidays." }
  - { name: Wendy Whiteley's Secret Garden, at: [-33.8431, 151.208], area: North Shore, kind: garden, minutes: 35, fee: 0, indoor: false, kids: false, note: "Steep, shaded paths made from railway wasteland above Lavender Bay." }
  - { name: Paddington, wiki: "Paddington, New South Wales", at: [-33.8847, 151.2265], area: Paddington, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Iron-lace terraces, a sunken reservoir garden and a Saturday market." }
  - { name: State Library of New South Wales, wiki: State Library of New South Wales, at: [-33.8664, 151.2129], area: Botanic Garden, kind: museum, minutes: 40, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "The Mitchell reading room and free galleries of colonial paintings." }
  - { name: North Head, at: [-33.82, 151.297], area: Manly, kind: viewpoint, minutes: 90, fee: 0, indoor: false, kids: false, note: "Heath tracks to cliffs at the harbour mouth; whales pass from May to November." }
  - { name: White Rabbit Gallery, wiki: White Rabbit Gallery, at: [-33.8865, 151.2003], area: Inner West, kind: gallery, minutes: 60, hours: "10:00-17:00", closed: [mon, tue], fee: 0, indoor: true, kids: false, note: "Four floors of Chinese art made since 2000; shuts for weeks between shows." }
  - { name: Newtown, wiki: "Newtown, New South Wales", at: [-33.897, 151.1795], area: Inner West, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Murals, record shops and second-hand clothes along King Street." }
  - { name: Chau Chak Wing Museum, wiki: Chau Chak Wing Museum, at: [-33.8853, 151.1905], area: Inner West, kind: museum, minutes: 75, hours: "12:00-16:00", fee: 0, indoor: true, kids: true, note: "Mummies and Greek vases opposite the university's Gothic quadrangle." }
  - { name: Chinatown, wiki: "Chinatown, Sydney", at: [-33.8785, 151.2042], area: Darling Harbour, kind: neighbourhood, minutes: 40, fee: 0, indoor: false, kids: true, note: "Dixon Street's gates and bakeries lead to the stalls of Paddy's Markets." }
  - { name: Centennial Park, wiki: Centennial Parklands, at: [-33.8975, 151.2335], area: Paddington, kind: park, minutes: 75, fee: 0, indoor: false, kids: true, note: "Ponds, a flying-fox colony and a wild play garden for children." }
  - { name: Nielsen Park, wiki: Nielsen Park, at: [-33.851, 151.2675], area: Eastern Harbour, kind: beach, minutes: 90, fee: 0, indoor: false, kids: true, note: "A calm, netted harbour beach at the end of the Hermitage Foreshore track." }
  - { name: Museum of Sydney, wiki: Museum of Sydney, at: [-33.8637, 151.2114], area: Circular Quay, kind: museum, minutes: 50, hours: "10:00-17:00", indoor: true, kids: false, note: "On the foundations of the first Government House, with First Fleet ship models." }
  - { name: Bradleys Head, wiki: Bradleys Head, at: [-33.852, 151.246], area: Mosman, kind: viewpoint, minutes: 50, fee: 0, indoor: false, kids: false, note: "A bush path from the zoo wharf to gun pits and a full harbour panorama." }
  - { name: Wylie's Baths, wiki: Wylie's Baths, at: [-33.9255, 151.2595], area: Coogee, kind: beach, minutes: 60, hours: "07:00-17:00", indoor: false, kids: true, note: "A tidal rock pool of 1907 beneath a timber deck, just south of Coogee Beach." }
  - { name: Balmoral Beach, wiki: "Balmoral, New South Wales", at: [-33.8255, 151.2515], area: Mosman, kind: beach, minutes: 90, fee: 0, indoor: false, kids: true, note: "Flat water, an enclosed swimming area and a shaded promenade." }
  - { name: Carriageworks Farmers Market, wiki: Carriageworks, at: [-33.8942, 151.1915], area: Inner West, kind: market, minutes: 50, hours: "08:00-13:00", closed: [sun, mon, tue, wed, thu, fri], fee: 0, indoor: false, kids: true, best: morning, note: "Saturday growers' stalls and breakfast in former railway workshops." }
foodAreas:
  - { name: The Rocks, at: [-33.859, 151.2085], note: "Pub meals and courtyard restaurants near the Quay." }
  - { name: Chinatown, at: [-33.879, 151.2043], note: "Dumplings, Thai and Malaysian food, served late." }
  - { name: Surry Hills, at: [-33.8845, 151.2135], note: "Brunch cafés and wine bars along Crown Street." }
  - { name: Barangaroo, at: [-33.8645, 151.2015], note: "Waterside restaurants facing the sunset." }
  - { name: Bondi, at: [-33.8895, 151.2725], note: "Cafés, fish and gelato on Hall Street." }
  - { name: Manly, at: [-33.7985, 151.2865], note: "Fish and chips on the Corso or drinks on the wharf." }
  - { name: Newtown, at: [-33.8965, 151.18], note: "Cheap Thai, vegan and Middle Eastern food on King Street." }
  - { name: Potts Point, at: [-33.8715, 151.225], note: "Bistros among the Art Deco flats of Macleay Street." }
  - { name: Kirribilli, at: [-33.847, 151.2135], note: "Village cafés at the north end of the bridge." }
  - { name: Watsons Bay, at: [-33.8435, 151.2822], only: lunch, note: "Seafood on the wharf or in the park." }
  - { name: Mosman, at: [-33.829, 151.244], note: "Bakeries and cafés on Military Road." }
  - { name: Coogee, at: [-33.9205, 151.256], note: "Casual places to eat after the coastal walk." }
dayTrips:
  - { name: Blue Mountains, wiki: "Three Sisters (Australia)", at: [-33.7325, 150.312], mode: rail, travelMinutes: 125, minutes: 330, fare: 20, fee: 0, closed: [], note: "From Katoomba, see the Three Sisters and follow the cliff walk to Scenic World." }
  - { name: Royal National Park, wiki: Royal National Park, at: [-34.085, 151.151], mode: ferry, travelMinutes: 100, minutes: 270, fare: 30, fee: 0, closed: [], note: "Train to Cronulla, ferry to Bundeena, then the clifftop Coast Track." }
  - { name: Palm Beach, wiki: "Palm Beach, New South Wales", at: [-33.593, 151.324], mode: bus, travelMinutes: 100, minutes: 240, fare: 12, fee: 0, closed: [], note: "Climb to Barrenjoey Lighthouse between the surf and Pittwater." }
  - { name: Hunter Valley, wiki: "Pokolbin, New South Wales", at: [-32.78, 151.295], mode: car, travelMinutes: 135, minutes: 300, fare: 70, fee: 0, closed: [], note: "Semillon and shiraz cellar doors; book tastings and a driver." }
tips:
  - "Tap on and off with the same bank card on trains, buses, light rail and ferries to get the daily fare cap."
  - "The airport stations add a large access fee, so a taxi can cost the same for three people."
  - "The public ferry to Manly passes the same sights as a harbour cruise for far less."
  - "Swim only between the red and yellow flags, since calm-looking gaps in the surf are often rips."
  - "The sun burns within 15 minutes in summer, even under cloud."
  - "Tipping is optional, but many restaurants add a surcharge on Sundays and public holidays."
  - "Many cafés shut by 15:00 and kitchens often take last orders around 21:00."
  - "Avoid swimming for a day or more after heavy rain, when storm water reaches the beaches."
  - "Book rooms months ahead for New Year's Eve and for the Vivid light festival in late May and June."
  - "Declare food, wood and muddy boots on arrival, as biosecurity fines are high."
