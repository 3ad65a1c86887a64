# A sight is [name, latitude, longitude, kind, minutes, note, English Wikipedia title if known].
- name: Bath
  country: GB
  center: [51.381, -2.359]
  food: "Pubs and bistros in Georgian terraces; try a Bath bun."
  tip: "The Roman Baths sell timed tickets, and the first hour is the quietest."
  sights:
    - [Roman Baths, 51.381, -2.3596, ruins, 110, "A Roman bath house and temple, still fed by the hot spring."]
    - [Royal Crescent, 51.387, -2.368, landmark, 40, "Thirty Georgian houses in one curve above a lawn.", "Royal_Crescent"]
    - [Bath Abbey, 51.3815, -2.3587, worship, 45, "Fan vaulting inside, and angels climbing ladders on the west front."]
    - [Pulteney Bridge, 51.383, -2.3578, landmark, 20, "Lined with shops on both sides, above the horseshoe weir."]
    - [The Circus, 51.386, -2.364, square, 15, "A ring of town houses around five great plane trees."]
    - [Holburne Museum, 51.386, -2.351, gallery, 70, "Gainsborough portraits and decorative arts at the end of Great Pulteney Street.", "Holburne_Museum"]
    - [Prior Park Landscape Garden, 51.368, -2.345, garden, 80, "A steep valley garden with a Palladian bridge.", "Prior_Park_Landscape_Garden"]
    - [Alexandra Park, 51.3745, -2.358, viewpoint, 30, "A short, steep climb to the best view of the whole city."]
- name: Belfast
  country: GB
  center: [54.597, -5.930]
  food: "Pubs and grills in the Cathedral Quarter."
  tip: "Prices are in pounds, and St George's Market runs from Friday to Sunday."
  sights:
    - [Titanic Belfast, 54.608, -5.91, museum, 160, "The ship's story, told at the head of her slipway.", "Titanic_Belfast"]
    - [Belfast City Hall, 54.5965, -5.93, landmark, 45, "An Edwardian dome with an exhibition on the city."]
    - [Crumlin Road Gaol, 54.609, -5.942, museum, 90, "A Victorian prison that was in use until 1996."]
    - [Ulster Museum, 54.582, -5.935, museum, 90, "Armada gold, a mummy and a gallery on the Troubles.", "Ulster_Museum"]
    - [Peace wall at Cupar Way, 54.601, -5.955, landmark, 50, "Murals on both sides; a black-taxi tour explains them."]
    - [Botanic Gardens, 54.583, -5.933, garden, 40, "An early iron palm house beside Queen's University."]
    - [Cathedral Quarter, 54.602, -5.927, neighbourhood, 45, "Cobbled entries, street art and old pubs."]
- name: Brighton
  country: GB
  center: [50.822, -0.139]
  food: "Fish by the seafront, and plenty for vegetarians."
  tip: "The beach is pebbles, so bring shoes that can get wet."
  sights:
    - [Royal Pavilion, 50.8224, -0.1377, palace, 90, "George IV's seaside palace, Indian outside and Chinese within.", "Royal_Pavilion"]
    - [Brighton Palace Pier, 50.816, -0.137, landmark, 60, "Arcades, rides and deckchairs over the sea.", "Brighton_Palace_Pier"]
    - [The Lanes, 50.822, -0.141, neighbourhood, 50, "Alleys of jewellers in the old fishing town."]
    - [North Laine, 50.826, -0.139, neighbourhood, 60, "Vintage shops, cafés and murals.", "North_Laine"]
    - [Brighton Beach, 50.82, -0.147, beach, 60, "Follow the promenade to the frame of the burnt West Pier."]
    - [Brighton Museum and Art Gallery, 50.8235, -0.138, museum, 60, "Design, fashion and local history in the Pavilion's garden."]
- name: Bristol
  country: GB
  center: [51.4545, -2.594]
  food: "Wapping Wharf's container kitchens, and cider by the harbour."
  tip: "Small ferries run up and down the harbour like buses."
  sights:
    - [Clifton Suspension Bridge, 51.455, -2.628, landmark, 50, "Brunel's bridge, high over the Avon Gorge."]
    - [SS Great Britain, 51.449, -2.608, museum, 140, "The first great iron liner, in the dock where she was built.", "SS_Great_Britain"]
    - [M Shed, 51.447, -2.598, museum, 70, "The city's story, its part in the slave trade included.", "M_Shed"]
    - [Bristol Cathedral, 51.4517, -2.6006, worship, 35, "A hall church with a Norman chapter house.", "Bristol_Cathedral"]
    - [Cabot Tower, 51.454, -2.607, viewpoint, 35, "A red tower in Brandon Hill park."]
    - [St Nicholas Market, 51.4545, -2.5935, market, 40, "Food stalls in a glass arcade."]
    - [St Mary Redcliffe, 51.448, -2.59, worship, 30, "A parish church on the scale of a cathedral."]
- name: Cambridge
  country: GB
  center: [52.205, 0.119]
  food: "Pubs and bistros between the market and the river."
  tip: "Book a punt at a landing stage and not from a seller in the street."
  sights:
    - [King's College Chapel, 52.2047, 0.1166, worship, 60, "The largest fan vault in the world, and Tudor glass."]
    - [The Backs, 52.205, 0.113, park, 60, "College lawns along the Cam, best seen from a punt."]
    - [Fitzwilliam Museum, 52.2, 0.1195, museum, 110, "Antiquities, armour and paintings from Titian to Monet.", "Fitzwilliam_Museum"]
    - [Trinity College, 52.207, 0.117, landmark, 40, "Newton's college, with its Great Court and the Wren Library."]
    - [St John's College, 52.208, 0.117, landmark, 45, "Brick courts leading to the Bridge of Sighs."]
    - [Great St Mary's, 52.2053, 0.118, viewpoint, 30, "A tower with a view over the colleges and the market."]
    - [Cambridge University Botanic Garden, 52.194, 0.128, garden, 80, "Forty acres with glasshouses and a winter garden."]
- name: Galway
  country: IE
  center: [53.273, -9.051]
  food: "Oysters and chowder, then music in a pub."
  tip: "Carry a rain jacket whatever the morning looks like."
  sights:
    - [Latin Quarter, 53.2712, -9.054, neighbourhood, 60, "Buskers and painted pubs along Quay Street."]
    - [Salthill Promenade, 53.258, -9.085, beach, 70, "A walk along the bay to the diving tower."]
    - [Galway City Museum, 53.2697, -9.0535, museum, 60, "Boats and local history beside the Spanish Arch.", "Galway_City_Museum"]
    - [Galway Cathedral, 53.275, -9.0575, worship, 30, "A limestone dome of 1965 by the salmon weir."]
    - [The Claddagh, 53.268, -9.056, viewpoint, 30, "The old fishing quay, facing the coloured houses of the Long Walk.", Claddagh]
    - [Eyre Square, 53.2745, -9.049, square, 15, "The town's green, with the flags of its merchant families.", "Eyre_Square"]
- name: Glasgow
  country: GB
  center: [55.861, -4.250]
  food: "Merchant City and Finnieston for seafood and curry."
  tip: "The city's museums are free, and the Subway loops to the West End."
  sights:
    - [Kelvingrove Art Gallery and Museum, 55.8686, -4.2906, museum, 130, "Dalí's Christ, a Spitfire and an organ recital at lunchtime.", "Kelvingrove_Art_Gallery_and_Museum"]
    - [Glasgow Cathedral, 55.863, -4.2346, worship, 45, "A medieval cathedral that came whole through the Reformation.", "Glasgow_Cathedral"]
    - [Glasgow Necropolis, 55.862, -4.231, viewpoint, 45, "Victorian tombs on a hill above the cathedral.", "Glasgow_Necropolis"]
    - [Riverside Museum, 55.865, -4.306, museum, 100, "Trams, locomotives and a tall ship on the Clyde.", "Riverside_Museum"]
    - [University of Glasgow, 55.872, -4.288, landmark, 50, "Gothic cloisters and the Hunterian collections.", "University_of_Glasgow"]
    - [Burrell Collection, 55.831, -4.307, gallery, 110, "Tapestries, Chinese ceramics and Degas in a wooded park.", "Burrell_Collection"]
    - [George Square, 55.861, -4.25, square, 25, "The City Chambers have marble staircases worth a tour."]
    - [Glasgow Botanic Gardens, 55.879, -4.29, garden, 50, "Tree ferns under the iron dome of the Kibble Palace.", "Glasgow_Botanic_Gardens"]
- name: Liverpool
  country: GB
  center: [53.405, -2.987]
  food: "Bold Street has most cuisines; scouse is the local stew."
  tip: "The national museums are free, and most close on Mondays."
  sights:
    - [Royal Albert Dock, 53.4, -2.992, neighbourhood, 70, "Brick and iron warehouses around the old basin."]
    - [Liverpool Cathedral, 53.3975, -2.973, worship, 60, "Britain's largest cathedral, with a lift to the tower."]
    - [The Beatles Story, 53.399, -2.992, museum, 100, "The band's years, from the Cavern to the break-up.", "The_Beatles_Story"]
    - [Pier Head, 53.405, -2.996, landmark, 35, "The Liver Building and its two neighbours, facing the Mersey.", "Pier_Head"]
    - [Walker Art Gallery, 53.41, -2.98, gallery, 90, "Pre-Raphaelites, Rembrandt and Hockney."]
    - [Museum of Liverpool, 53.403, -2.9955, museum, 90, "The port, its people, its music and its football.", "Museum_of_Liverpool"]
    - [Mathew Street, 53.406, -2.987, street, 30, "The rebuilt Cavern Club has live music from midday.", "Mathew_Street"]
    - [Liverpool Metropolitan Cathedral, 53.405, -2.969, worship, 30, "A round modern nave under a lantern of coloured glass.", "Liverpool_Metropolitan_Cathedral"]
- name: Manchester
  country: GB
  center: [53.480, -2.243]
  food: "The Northern Quarter and Ancoats have the best small kitchens."
  tip: "Trams reach the Quays and both football grounds; touch in and out with a bank card."
  sights:
    - [Science and Industry Museum, 53.477, -2.255, museum, 110, "Cotton machines and early computers in the oldest surviving passenger station."]
    - [John Rylands Library, 53.48, -2.249, landmark, 45, "A neo-Gothic reading room like a church."]
    - [Manchester Art Gallery, 53.479, -2.241, gallery, 80, "Strong in Pre-Raphaelites and Victorian Manchester.", "Manchester_Art_Gallery"]
    - [Northern Quarter, 53.484, -2.235, neighbourhood, 70, "Record shops, murals and cafés in old warehouses."]
    - [National Football Museum, 53.486, -2.242, museum, 90, "Trophies, shirts and a penalty shoot-out.", "National_Football_Museum"]
    - [Manchester Museum, 53.466, -2.234, museum, 90, "Mummies, a tyrannosaur and live frogs.", "Manchester_Museum"]
    - [Castlefield, 53.475, -2.256, neighbourhood, 45, "Canal basins and viaducts on the site of the Roman fort.", Castlefield]
    - [Manchester Cathedral, 53.485, -2.244, worship, 30, "A very wide nave and finely carved choir stalls."]
- name: Oxford
  country: GB
  center: [51.752, -1.258]
  food: "Low-beamed pubs down the lanes off Broad Street."
  tip: "Colleges close to visitors at short notice, above all in May and June."
  sights:
    - [Bodleian Library, 51.754, -1.254, landmark, 70, "Take a tour to see the Divinity School and Duke Humfrey's Library.", "Bodleian_Library"]
    - [Christ Church, 51.75, -1.256, landmark, 90, "The grandest college, with its hall and the city's cathedral."]
    - [Ashmolean Museum, 51.7554, -1.26, museum, 120, "Egyptian, Greek and Renaissance collections in Britain's first public museum.", "Ashmolean_Museum"]
    - [Radcliffe Square, 51.7534, -1.254, square, 35, "Climb St Mary's tower to look down on the domed Camera."]
    - [Pitt Rivers Museum, 51.7586, -1.255, museum, 90, "Crowded cases of objects from everywhere, behind the dinosaur hall.", "Pitt_Rivers_Museum"]
    - [Magdalen College, 51.752, -1.247, landmark, 60, "Cloisters, a deer park and punts for hire by the bridge."]
    - [Covered Market, 51.7525, -1.2567, market, 35, "Butchers, cafés and cookie stalls since 1774."]
    - [Oxford Botanic Garden, 51.75, -1.248, garden, 50, "Walled beds and glasshouses beside the Cherwell."]
- name: York
  country: GB
  center: [53.959, -1.082]
  food: "Old pubs, and roasts with Yorkshire pudding."
  tip: "The centre is closed to most traffic, so walk; the walls shut at dusk."
  sights:
    - [York Minster, 53.962, -1.082, worship, 100, "A vast Gothic cathedral with England's richest medieval glass.", "York_Minster"]
    - [The Shambles, 53.9595, -1.08, street, 30, "A butchers' lane whose timber storeys almost meet overhead."]
    - [National Railway Museum, 53.96, -1.096, museum, 140, "Mallard, royal carriages and a bullet train in the old engine sheds.", "National_Railway_Museum"]
    - [York city walls, 53.963, -1.085, landmark, 50, "Walk the stretch from Bootham Bar to Monk Bar, behind the Minster.", "York_city_walls"]
    - [Jorvik Viking Centre, 53.957, -1.08, museum, 70, "A ride through the Viking street that was dug up on this spot.", "Jorvik_Viking_Centre"]
    - [Clifford's Tower, 53.956, -1.08, castle, 45, "The castle's keep, with a deck on top."]
    - [York Castle Museum, 53.955, -1.078, museum, 100, "A rebuilt Victorian street in the former prison.", "York_Castle_Museum"]
    - [York Museum Gardens, 53.9615, -1.088, garden, 40, "Abbey ruins and a Roman tower by the river.", "York_Museum_Gardens"]
