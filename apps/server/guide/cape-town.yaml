name: Cape Town
aliases: [Kaapstad]
country: ZA
center: [-33.9249, 18.4241]
timeZone: Africa/Johannesburg
currency: ZAR
airports: [CPT]
getAround: taxi
base: { name: City Bowl, at: [-33.9235, 18.418] }
costs: { lunch: 200, dinner: 400, transitRide: 20, taxiKm: 12, room: 2200 }
meals: { lunch: "13:00", dinner: "19:00" }
sights:
  - { name: Table Mountain Cableway, wiki: Table Mountain Aerial Cableway, at: [-33.9482, 18.403], area: Table Mountain, kind: viewpoint, minutes: 180, hours: "08:30-16:00", fee: 450, indoor: false, kids: true, best: morning, note: "A rotating cabin to the summit paths; wind stops it, so go on the first calm day." }
  - { name: Robben Island, wiki: Robben Island, at: [-33.805, 18.37], area: Table Bay, kind: museum, minutes: 240, hours: "09:00-17:00", fee: 600, indoor: false, kids: false, best: morning, ferry: true, note: "Tours of the prison that held Mandela leave from the Waterfront; book well ahead." }
  - { name: Kirstenbosch, wiki: Kirstenbosch National Botanical Garden, at: [-33.9875, 18.4325], area: Southern Suburbs, kind: garden, minutes: 150, hours: "08:00-18:00", fee: 250, indoor: false, kids: true, note: "Proteas, cycads and the Boomslang treetop walkway under the mountain's east face." }
  - { name: "V&A Waterfront", wiki: "V&A Waterfront", at: [-33.9035, 18.421], area: Waterfront, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: true, note: "A working harbour with seals, the red Clock Tower and the Watershed craft hall." }
  - { name: Bo-Kaap, wiki: Bo-Kaap, at: [-33.9208, 18.4153], area: City Centre, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: true, best: morning, note: "Painted houses on Wale and Chiappini Streets, home of the Cape Malay community." }
  - { name: Zeitz MOCAA, wiki: Zeitz Museum of Contemporary Art Africa, at: [-33.9084, 18.423], area: Waterfront, kind: gallery, minutes: 105, hours: "10:00-18:00", indoor: true, kids: false, note: "Contemporary African art around an atrium carved out of grain silos." }
  - { name: District Six Museum, wiki: District Six Museum, at: [-33.9278, 18.4238], area: East City, kind: museum, minutes: 75, hours: "09:00-16:00", closed: [sun], indoor: true, kids: false, note: "Former residents tell how 60,000 people were removed from their quarter." }
  - { name: Camps Bay Beach, wiki: Camps Bay, at: [-33.951, 18.3775], area: Camps Bay and Clifton, kind: beach, minutes: 90, fee: 0, indoor: false, kids: true, best: sunset, note: "White sand below the Twelve Apostles; the water is cold even in summer." }
  - { name: Lion's Head, wiki: "Lion's Head (Cape Town)", at: [-33.935, 18.3891], area: Table Mountain, kind: nature, minutes: 180, fee: 0, indoor: false, kids: false, best: morning, note: "A spiral climb with ladders near the top; go in a group and in dry weather." }
  - { name: Company's Garden, wiki: Company's Garden, at: [-33.9275, 18.417], area: Gardens, kind: garden, minutes: 45, hours: "08:00-18:00", fee: 0, indoor: false, kids: true, note: "The Dutch vegetable plot of the 1650s, now a park of old trees and squirrels." }
  - { name: Castle of Good Hope, wiki: Castle of Good Hope, at: [-33.9259, 18.4278], area: East City, kind: castle, minutes: 75, hours: "09:00-16:00", indoor: false, kids: true, note: "A five-pointed Dutch fort of the 1670s; join a tour to see the cells." }
  - { name: Groot Constantia, wiki: Groot Constantia, at: [-34.031, 18.4188], area: Constantia, kind: landmark, minutes: 120, hours: "10:00-17:00", indoor: false, kids: false, note: "The country's oldest wine estate, with a gabled manor house and cellar tastings." }
  - { name: Chapman's Peak Drive, wiki: Chapman's Peak, at: [-34.079, 18.357], area: Hout Bay, kind: viewpoint, minutes: 60, indoor: false, kids: false, best: sunset, note: "A toll road cut into sea cliffs, with lay-bys; it closes after heavy rain." }
  - { name: Two Oceans Aquarium, wiki: Two Oceans Aquarium, at: [-33.908, 18.4177], area: Waterfront, kind: aquarium, minutes: 105, hours: "09:30-18:00", indoor: true, kids: true, note: "A kelp forest, ragged-tooth sharks and rescued turtles." }
  - { name: Signal Hill, wiki: "Signal Hill (Cape Town)", at: [-33.9178, 18.403], area: Table Mountain, kind: viewpoint, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "Drive up for sunset over the Atlantic, and leave when the crowd does." }
  - { name: Sea Point Promenade, wiki: Sea Point, at: [-33.915, 18.3885], area: Sea Point and Green Point, kind: street, minutes: 60, fee: 0, indoor: false, kids: true, best: sunset, note: "A level seafront walk past playgrounds, sculpture and saltwater pools." }
  - { name: Clifton Beaches, wiki: "Clifton, Cape Town", at: [-33.94, 18.375], area: Camps Bay and Clifton, kind: beach, minutes: 90, fee: 0, indoor: false, kids: false, note: "Four coves between granite boulders, sheltered from the south-easter; steep steps." }
  - { name: Muizenberg Beach, wiki: Muizenberg, at: [-34.108, 18.471], area: False Bay, kind: beach, minutes: 105, fee: 0, indoor: false, kids: true, best: morning, note: "Coloured bathing huts and gentle waves for a first surf lesson." }
  - { name: Kalk Bay, wiki: Kalk Bay, at: [-34.1278, 18.449], area: False Bay, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: true, note: "Watch boats land the catch, then browse Main Road; keep clear of the seals." }
  - { name: Iziko Slave Lodge, wiki: "Slave Lodge, Cape Town", at: [-33.9251, 18.4204], area: City Centre, kind: museum, minutes: 60, hours: "09:00-17:00", closed: [sun], indoor: true, kids: false, note: "The story of slavery at the Cape, told where the enslaved were confined." }
  - { name: Oranjezicht City Farm Market, at: [-33.9015, 18.416], area: Waterfront, kind: market, minutes: 75, hours: "08:30-14:00", closed: [mon, tue, wed, thu, fri], fee: 0, indoor: false, kids: true, best: morning, note: "Weekend produce and cooked-food stalls by Granger Bay; come for breakfast." }
  - { name: Greenmarket Square, wiki: Greenmarket Square, at: [-33.9223, 18.42], area: City Centre, kind: market, minutes: 30, hours: "09:00-16:00", closed: [sun], fee: 0, indoor: false, kids: true, note: "Carvings, beads and cloth from across Africa on cobbles; haggling is expected." }
  - { name: Iziko South African Museum, wiki: Iziko South African Museum, at: [-33.9289, 18.4149], area: Gardens, kind: museum, minutes: 90, hours: "09:00-17:00", indoor: true, kids: true, note: "San rock art, Karoo fossils and a hall of hanging whale skeletons." }
  - { name: South African National Gallery, wiki: Iziko South African National Gallery, at: [-33.929, 18.4172], area: Gardens, kind: gallery, minutes: 60, hours: "09:00-17:00", indoor: true, kids: false, note: "Changing displays of South African painting, beadwork and resistance art." }
  - { name: Hout Bay Harbour, wiki: Hout Bay, at: [-34.05, 18.347], area: Hout Bay, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: true, note: "Fish and chips on the quay, and short boat trips to the Duiker Island seals." }
  - { name: St George's Cathedral, wiki: "St. George's Cathedral, Cape Town", at: [-33.925, 18.4194], area: City Centre, kind: worship, minutes: 25, fee: 0, indoor: true, kids: false, note: "Desmond Tutu's cathedral, where marches against apartheid set out." }
  - { name: Cape Town City Hall, wiki: Cape Town City Hall, at: [-33.9253, 18.4237], area: East City, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "A statue marks the balcony where Mandela spoke on the day of his release." }
  - { name: Norval Foundation, wiki: Norval Foundation, at: [-34.078, 18.429], area: Constantia, kind: gallery, minutes: 90, hours: "10:00-16:00", closed: [tue], indoor: true, kids: false, note: "Modern African art and a sculpture garden beside a wetland." }
  - { name: Old Biscuit Mill, at: [-33.9275, 18.4575], area: Woodstock, kind: market, minutes: 90, hours: "10:00-15:00", closed: [mon, tue, wed, thu, fri], fee: 0, indoor: false, kids: true, note: "Design shops and a weekend food market in a former factory." }
  - { name: Green Point Park, at: [-33.904, 18.4015], area: Sea Point and Green Point, kind: park, minutes: 45, hours: "07:00-19:00", fee: 0, indoor: false, kids: true, note: "Playgrounds and a labelled fynbos garden between the stadium and the lighthouse." }
  - { name: South African Jewish Museum, wiki: South African Jewish Museum, at: [-33.93, 18.4165], area: Gardens, kind: museum, minutes: 60, hours: "10:00-14:00", closed: [sat], indoor: true, kids: false, note: "Entered through the synagogue of 1863, with a rebuilt Lithuanian village; bring ID." }
  - { name: Long Street, wiki: "Long Street (Cape Town)", at: [-33.9218, 18.4201], area: City Centre, kind: street, minutes: 35, fee: 0, indoor: false, kids: false, note: "Victorian iron balconies above bookshops and antique arcades; best by day." }
  - { name: Bloubergstrand, wiki: Bloubergstrand, at: [-33.799, 18.459], area: Blouberg, kind: beach, minutes: 75, fee: 0, indoor: false, kids: true, best: sunset, note: "The flat-topped view of Table Mountain across the bay, with kitesurfers in front." }
  - { name: Desmond Tutu Exhibition, at: [-33.9268, 18.4245], area: East City, kind: museum, minutes: 60, closed: [sun], indoor: true, kids: false, note: "An exhibition in the Old Granary on Tutu's life and the Truth Commission." }
  - { name: Rhodes Memorial, wiki: Rhodes Memorial, at: [-33.9526, 18.459], area: Southern Suburbs, kind: viewpoint, minutes: 30, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "Granite steps on Devil's Peak looking over the Cape Flats; arrive by car." }
  - { name: Silvermine, wiki: Silvermine Nature Reserve, at: [-34.074, 18.3951], area: False Bay, kind: nature, minutes: 135, hours: "08:00-17:00", indoor: false, kids: true, note: "A boardwalk round a mountain reservoir, and a trail to Elephant's Eye cave." }
  - { name: St James Tidal Pool, wiki: "St James, Cape Town", at: [-34.119, 18.4595], area: False Bay, kind: beach, minutes: 45, fee: 0, indoor: false, kids: true, best: morning, note: "A calm walled pool, linked to Muizenberg by a seaside path." }
  - { name: Noordhoek Beach, wiki: "Noordhoek, Cape Town", at: [-34.1, 18.354], area: Hout Bay, kind: beach, minutes: 60, fee: 0, indoor: false, kids: true, note: "Kilometres of sand for walking and riding; stay near other people and do not swim." }
  - { name: World of Birds, wiki: World of Birds Wildlife Sanctuary and Monkey Park, at: [-34.0168, 18.362], area: Hout Bay, kind: zoo, minutes: 105, hours: "09:00-17:00", indoor: false, kids: true, note: "Walk-through aviaries and an enclosure of squirrel monkeys." }
  - { name: De Waterkant, at: [-33.916, 18.4175], area: City Centre, kind: neighbourhood, minutes: 40, fee: 0, indoor: false, kids: false, note: "Cobbled lanes of restored cottages, cafés and design shops." }
  - { name: Cape Town Science Centre, wiki: Cape Town Science Centre, at: [-33.9375, 18.465], area: Woodstock, kind: museum, minutes: 90, hours: "10:00-16:00", indoor: true, kids: true, note: "Hands-on puzzles and science shows in Observatory, good on a wet day." }
  - { name: Guga S'thebe, at: [-33.9442, 18.5222], area: Langa, kind: gallery, minutes: 90, hours: "09:00-16:00", closed: [sun], indoor: true, kids: true, note: "Langa's arts centre, with pottery studios; the place to meet a local walking guide." }
  - { name: Llandudno Beach, wiki: "Llandudno, Cape Town", at: [-34.0075, 18.341], area: Hout Bay, kind: beach, minutes: 75, fee: 0, indoor: false, kids: false, best: sunset, note: "A surfers' cove with no shops; bring a picnic and beware of rip currents." }
foodAreas:
  - { name: Bree Street, at: [-33.9215, 18.4175], note: "Tapas, grills and wine bars in old warehouses." }
  - { name: Kloof Street, at: [-33.9305, 18.4105], note: "Cafés and garden restaurants climbing towards the mountain." }
  - { name: "the V&A Waterfront", at: [-33.9055, 18.42], note: "A food hall and seafood terraces, easy on foot after dark." }
  - { name: Bo-Kaap, at: [-33.921, 18.415], only: lunch, note: "Cape Malay curries, bobotie and koesisters; mostly halal." }
  - { name: Sea Point, at: [-33.92, 18.385], note: "Regent Road has a food hall, bakeries and Asian kitchens." }
  - { name: Camps Bay, at: [-33.9515, 18.3785], note: "Seafood and sundowners along Victoria Road." }
  - { name: Kalk Bay, at: [-34.1278, 18.449], note: "Hake, snoek and calamari beside the harbour." }
  - { name: Constantia, at: [-34.026, 18.423], note: "Wine-estate dining rooms and terraces; book ahead." }
  - { name: Hout Bay, at: [-34.048, 18.348], only: lunch, note: "Fish and chips eaten at harbour benches." }
  - { name: Woodstock, at: [-33.9275, 18.456], only: lunch, note: "Roasteries and small kitchens along Albert Road." }
  - { name: Newlands, at: [-33.975, 18.458], note: "Pubs and bistros a short ride from Kirstenbosch." }
dayTrips:
  - { name: Cape of Good Hope and Boulders Beach, wiki: Cape of Good Hope, at: [-34.3568, 18.474], mode: car, travelMinutes: 90, minutes: 330, fare: 700, fee: 760, closed: [], essential: true, note: "Cape Point's lighthouse and cliffs, with the Boulders penguins on the way." }
  - { name: Stellenbosch, wiki: Stellenbosch, at: [-33.9367, 18.8614], mode: car, travelMinutes: 50, minutes: 330, fare: 550, fee: 0, closed: [], note: "Oak-lined Dorp Street and wine estates; arrange a driver if you are tasting." }
  - { name: Franschhoek, wiki: Franschhoek, at: [-33.91, 19.12], mode: car, travelMinutes: 70, minutes: 330, fare: 700, fee: 0, closed: [], note: "A Huguenot wine valley where a hop-on tram links the estates." }
  - { name: Hermanus, wiki: Hermanus, at: [-34.4187, 19.241], mode: car, travelMinutes: 105, minutes: 270, fare: 900, fee: 0, closed: [], note: "Southern right whales pass close to the cliff path from June to November." }
dayTripSights:
  - { name: Cape Point, wiki: "Cape Point", at: [-34.3538, 18.4904], area: Cape of Good Hope and Boulders Beach, kind: viewpoint, minutes: 100, hours: "07:00-17:00", fee: 515, indoor: false, kids: true, note: "Walk or ride the funicular to the old lighthouse, high above two coasts." }
  - { name: Boulders Beach, wiki: "Boulders Beach", at: [-34.1972, 18.4513], area: Cape of Good Hope and Boulders Beach, kind: beach, minutes: 75, hours: "08:00-17:00", fee: 245, best: morning, indoor: false, kids: true, note: "Boardwalks through a colony of African penguins; come before the coaches." }
  - { name: Cape of Good Hope, wiki: "Cape of Good Hope", at: [-34.3568, 18.474], area: Cape of Good Hope and Boulders Beach, kind: nature, minutes: 45, hours: "07:00-17:00", ticketWith: Cape Point, indoor: false, kids: true, note: "The signpost on the rocks, with ostriches grazing by the shore road." }
  - { name: Simon's Town, wiki: "Simon's Town", at: [-34.1931, 18.4333], area: Cape of Good Hope and Boulders Beach, kind: neighbourhood, minutes: 40, fee: 0, indoor: false, kids: true, note: "A naval harbour with a Victorian main street." }
tips:
  - "Check the Table Mountain Cableway's status each morning, and note that it shuts for maintenance for a spell in winter."
  - "Book Robben Island early in your stay so that there is time to rebook if swell cancels the ferry."
  - "Use a ride-hailing app after dark, even for short distances in the centre."
  - "Hike in a group on busy trails, with water and a warm layer, as muggings and sudden cloud both occur."
  - "Cards work almost everywhere, so refuse anyone who offers to lead you to a cash machine or says that you need a street permit."
  - "False Bay is several degrees warmer for swimming than the Atlantic beaches."
  - "At the Cape of Good Hope, keep food hidden and car windows shut near the baboons."
  - "Tip 10 to 15% in restaurants and a few rand to the attendants who watch parked cars."
  - "Drive on the left, stay on main roads to and from the airport, and leave nothing visible in the car."
  - "Many central galleries stay open into the evening on the first Thursday of the month."
