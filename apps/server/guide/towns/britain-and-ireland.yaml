# A sight is [name, latitude, longitude, kind, minutes, note, English Wikipedia title if known, { hours, months } if limited].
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
- name: Stratford-upon-Avon
  country: GB
  center: [52.192, -1.707]
  food: "Pre-theatre menus in the timbered houses of Sheep Street."
  tip: "Book Royal Shakespeare Company seats ahead; one ticket covers the Shakespeare family houses."
  sights:
    - [Shakespeare's Birthplace, 52.1939, -1.708, museum, 70, "The glover's house where he grew up.", "Shakespeare's Birthplace"]
    - [Anne Hathaway's Cottage, 52.1906, -1.7316, museum, 65, "His wife's thatched family farmhouse and its orchard.", "Anne Hathaway's Cottage"]
    - [Holy Trinity Church, 52.1866, -1.7075, worship, 35, "He is buried in the chancel.", "Church of the Holy Trinity, Stratford-upon-Avon"]
    - [Royal Shakespeare Theatre, 52.1906, -1.7038, theatre, 60, "A costume exhibition, tours and a tower by the river.", "Royal Shakespeare Theatre"]
    - [Shakespeare's Schoolroom and Guildhall, 52.1903, -1.708, museum, 50, "The Tudor classroom, beside a chapel with medieval wall paintings."]
    - [New Place, 52.1907, -1.7072, garden, 45, "A garden on the site of his last home.", "New Place"]
    - [Bancroft Gardens, 52.1918, -1.7025, park, 35, "Narrowboats, swans and rowing boats for hire."]
    - [Stratford Butterfly Farm, 52.1897, -1.6995, zoo, 55, "Tropical butterflies loose in a greenhouse.", "Stratford Butterfly Farm"]
- name: Canterbury
  country: GB
  center: [51.279, 1.08]
  food: "Kentish ales and Whitstable oysters."
  tip: "The cathedral opens to visitors only after midday on Sundays."
  sights:
    - [Canterbury Cathedral, 51.2798, 1.0829, worship, 110, "Becket's martyrdom and the finest early stained glass in England.", "Canterbury Cathedral"]
    - [St Augustine's Abbey, 51.278, 1.0882, ruins, 55, "Where the mission of 597 settled.", "St Augustine's Abbey"]
    - [Westgate Gardens, 51.2805, 1.074, park, 40, "Punts on the Stour below the medieval gate."]
    - [Canterbury Roman Museum, 51.2785, 1.0817, museum, 45, "A town house's mosaic floor, under the street.", "Canterbury Roman Museum"]
    - [The Beaney, 51.2796, 1.079, museum, 45, "The city's cabinet of art and curiosities.", "Beaney House of Art and Knowledge"]
    - [King's Mile, 51.2812, 1.0812, street, 35, "Crooked houses and small shops."]
- name: Chester
  country: GB
  center: [53.191, -2.892]
  food: "Cheshire cheese and old coaching inns."
  tip: "The full circuit of the walls is about three kilometres."
  sights:
    - [Chester City Walls, 53.1936, -2.8935, landmark, 75, "The most complete circuit in Britain.", "Chester city walls"]
    - [The Rows, 53.1902, -2.8917, street, 50, "Medieval shopping galleries on two levels.", "Chester Rows"]
    - [Chester Cathedral, 53.1919, -2.8905, worship, 55, "Red sandstone, with carved choir stalls.", "Chester Cathedral"]
    - [Chester Roman Amphitheatre, 53.1892, -2.887, ruins, 25, "Half of Britain's largest arena.", "Chester Roman Amphitheatre"]
    - [The Groves, 53.188, -2.885, park, 40, "A promenade on the Dee, with boat trips."]
    - [Chester Zoo, 53.2267, -2.8842, zoo, 240, "One of the largest in the country.", "Chester Zoo"]
- name: Windermere
  country: GB
  center: [54.38, -2.907]
  food: "Cumberland sausage and sticky toffee pudding."
  tip: "Buses link Bowness, Ambleside and Grasmere; carry a raincoat in any month."
  sights:
    - [Bowness Pier, 54.3625, -2.9235, nature, 110, "Cruises on England's longest lake.", "Bowness-on-Windermere"]
    - [Orrest Head, 54.3867, -2.9039, viewpoint, 60, "A short climb to a view of the lake and fells.", "Orrest Head"]
    - [Dove Cottage, 54.4541, -3.0164, museum, 75, "Wordsworth's home in Grasmere.", "Dove Cottage"]
    - [Ambleside, 54.432, -2.963, neighbourhood, 75, "A slate town with a walk to Stock Ghyll waterfall.", "Ambleside"]
    - [Windermere Jetty Museum, 54.3705, -2.9215, museum, 70, "Steam launches and speedboats in a lakeside boathouse."]
    - [Blackwell, 54.343, -2.9235, museum, 65, "An Arts and Crafts house above the lake.", "Blackwell (historic house)"]
- name: Inverness
  country: GB
  center: [57.478, -4.225]
  food: "Venison, smoked salmon and Highland malts."
  tip: "Buses reach Culloden and Urquhart Castle, but few run in the evening."
  sights:
    - [Urquhart Castle, 57.3241, -4.442, castle, 90, "Ruins on a headland in Loch Ness.", "Urquhart Castle"]
    - [Culloden Battlefield, 57.4778, -4.0956, museum, 110, "The moor where the Jacobite rising ended."]
    - [Ness Islands, 57.464, -4.2305, park, 55, "Footbridges between wooded islands in the river.", "Ness Islands"]
    - [Clava Cairns, 57.4735, -4.0735, ruins, 30, "Bronze Age tombs ringed by standing stones.", "Clava cairn"]
    - [Inverness Castle, 57.4763, -4.2255, castle, 60, "Red sandstone towers over the Ness.", "Inverness Castle"]
    - [Victorian Market, 57.479, -4.2255, market, 35, "An arcade with a food hall."]
    - [Inverness Museum and Art Gallery, 57.4772, -4.2247, museum, 50, "Pictish stones and Highland life.", "Inverness Museum and Art Gallery"]
- name: Portree
  country: GB
  center: [57.413, -6.194]
  getAround: car
  food: "Langoustines and mussels by the harbour."
  tip: "Roads are single track in places, and summer rooms and tables go months ahead."
  sights:
    - [Old Man of Storr, 57.4975, -6.16, nature, 130, "A steep walk to a pinnacle of rock.", "The Storr"]
    - [Kilt Rock and Mealt Falls, 57.6107, -6.1727, viewpoint, 25, "A waterfall drops off basalt cliffs into the sea."]
    - [Quiraing, 57.628, -6.291, nature, 140, "A path through a vast landslip.", "Quiraing"]
    - [Portree Harbour, 57.411, -6.1905, neighbourhood, 40, "A row of painted houses on the quay."]
    - [Fairy Glen, 57.5835, -6.3265, nature, 50, "Small green cones above Uig."]
    - [Sligachan Old Bridge, 57.29, -6.171, viewpoint, 30, "Stone arches with the Cuillin behind.", "Sligachan"]
- name: Fort William
  country: GB
  center: [56.819, -5.105]
  food: "Loch seafood and hill walkers' pubs."
  tip: "Ben Nevis takes seven hours or more, and needs proper gear even in summer."
  sights:
    - [Glenfinnan Viaduct, 56.8763, -5.4319, viewpoint, 80, "The curved viaduct at the head of Loch Shiel.", "Glenfinnan Viaduct"]
    - [Steall Falls, 56.7775, -5.0, nature, 120, "A gorge walk from the end of Glen Nevis.", "Steall Waterfall"]
    - [Nevis Range Gondola, 56.852, -4.999, viewpoint, 110, "A ride up the side of Aonach Mòr."]
    - [Neptune's Staircase, 56.846, -5.094, landmark, 40, "Eight locks on the Caledonian Canal.", "Neptune's Staircase"]
    - [West Highland Museum, 56.8175, -5.111, museum, 50, "Jacobite relics.", "West Highland Museum"]
- name: Stirling
  country: GB
  center: [56.119, -3.937]
  food: "Scotch pies and whisky bars below the castle."
  tip: "Book the castle ahead in summer."
  sights:
    - [Stirling Castle, 56.1239, -3.9478, castle, 150, "The Stewarts' Renaissance palace on its crag.", "Stirling Castle"]
    - [Wallace Monument, 56.1387, -3.918, viewpoint, 85, "A tower of 246 steps over the battlefield.", "Wallace Monument"]
    - [Church of the Holy Rude, 56.1208, -3.9445, worship, 30, "James VI was crowned here.", "Church of the Holy Rude"]
    - [Stirling Old Bridge, 56.1285, -3.9367, landmark, 20, "The medieval crossing of the Forth.", "Stirling Old Bridge"]
    - [Battle of Bannockburn Visitor Centre, 56.0922, -3.935, museum, 70, "Bruce's victory of 1314, retold on the site."]
- name: Cardiff
  country: GB
  center: [51.481, -3.179]
  food: "Welsh cakes, lamb cawl and rarebit."
  tip: "Rooms fill and streets close on rugby international days."
  sights:
    - [Cardiff Castle, 51.4822, -3.1812, castle, 120, "A Norman keep and a gilded Victorian mansion.", "Cardiff Castle"]
    - [St Fagans National Museum of History, 51.4869, -3.2725, museum, 180, "Buildings from all over Wales, rebuilt in a park.", "St Fagans National Museum of History"]
    - [National Museum Cardiff, 51.4857, -3.177, museum, 100, "Impressionists and Welsh dinosaurs.", "National Museum Cardiff"]
    - [Cardiff Bay, 51.4635, -3.164, neighbourhood, 90, "The Senedd and the Millennium Centre on the old coal docks.", "Cardiff Bay"]
    - [Cardiff Market, 51.48, -3.1786, market, 45, "A Victorian hall among the arcades.", "Cardiff Market"]
    - [Bute Park, 51.486, -3.187, park, 45, "An arboretum along the Taff.", "Bute Park"]
- name: Conwy
  country: GB
  center: [53.281, -3.83]
  food: "Conwy mussels, and fish and chips on the quay."
  tip: "Conwy is a request stop; more trains call at Llandudno Junction, across the river."
  sights:
    - [Conwy Castle, 53.28, -3.8256, castle, 90, "Edward I's eight towers over the estuary.", "Conwy Castle"]
    - [Conwy Town Walls, 53.2815, -3.8325, landmark, 45, "A walk round most of the town.", "Conwy town walls"]
    - [Plas Mawr, 53.2812, -3.83, museum, 55, "An Elizabethan town house with painted plaster.", "Plas Mawr"]
    - [Great Orme, 53.333, -3.855, nature, 130, "A limestone headland with a tramway and wild goats.", "Great Orme"]
    - [Llandudno Pier, 53.3285, -3.8275, landmark, 50, "The longest in Wales.", "Llandudno Pier"]
    - [Bodnant Garden, 53.234, -3.801, garden, 130, "Terraces and a wooded dell facing Snowdonia.", "Bodnant Garden"]
- name: St Ives
  country: GB
  center: [50.211, -5.48]
  food: "Pasties, crab and cream teas."
  tip: "Parking is scarce; the branch line from St Erth runs along the beaches."
  sights:
    - [Tate St Ives, 50.2148, -5.4825, gallery, 85, "The town's modernists, facing the surf.", "Tate St Ives"]
    - [Barbara Hepworth Museum, 50.2127, -5.4812, gallery, 50, "Her studio and sculpture garden.", "Barbara Hepworth Museum"]
    - [St Ives Harbour, 50.2145, -5.4775, neighbourhood, 55, "Fishermen's lanes behind Smeaton's Pier."]
    - [The Island, 50.2187, -5.4778, viewpoint, 35, "A chapel on a grassy headland."]
    - [Porthminster Beach, 50.2085, -5.475, beach, 80, "Sheltered sand below the station."]
    - [St Michael's Mount, 50.122, -5.474, castle, 170, "A castle on a tidal island, reached from Marazion.", "St Michael's Mount"]
- name: Killarney
  country: IE
  center: [52.06, -9.509]
  food: "Kerry lamb, and music in the pubs of High Street."
  tip: "The Ring of Kerry takes a whole day; coach tours leave each morning."
  sights:
    - [Muckross House, 52.018, -9.5042, palace, 100, "A Victorian mansion and gardens by the lake.", "Muckross House"]
    - [Ross Castle, 52.0412, -9.5315, castle, 65, "A tower house on Lough Leane.", "Ross Castle"]
    - [Torc Waterfall, 52.005, -9.5067, nature, 40, "A short walk through mossy woods.", "Torc Waterfall"]
    - [Gap of Dunloe, 52.039, -9.633, nature, 180, "A glacial pass to walk or ride by pony trap.", "Gap of Dunloe"]
    - [Muckross Abbey, 52.026, -9.4948, ruins, 35, "A cloister built round an old yew.", "Muckross Abbey"]
    - [Ladies View, 51.9675, -9.5935, viewpoint, 25, "The lakes from the Kenmare road.", "Ladies View"]
    - [St Mary's Cathedral, 52.0597, -9.5183, worship, 25, "Pugin's Gothic, at the gate of the park.", "St Mary's Cathedral, Killarney"]
- name: Cork
  country: IE
  center: [51.898, -8.471]
  food: "Spiced beef, farmhouse cheese and local stout."
  tip: "Trains reach Cobh in 25 minutes, and a city bus goes to Blarney."
  sights:
    - [English Market, 51.8977, -8.4745, market, 50, "A covered food market since 1788.", "English Market"]
    - [Blarney Castle, 51.929, -8.5709, castle, 160, "The stone, and large gardens.", "Blarney Castle"]
    - [Cork City Gaol, 51.8995, -8.499, museum, 65, "A Victorian prison with furnished cells.", "Cork City Gaol"]
    - [Saint Fin Barre's Cathedral, 51.8944, -8.4806, worship, 35, "Three spires by William Burges.", "Saint Fin Barre's Cathedral"]
    - [Shandon Bells, 51.9033, -8.4762, viewpoint, 40, "Ring them on the way up the tower.", "Church of St Anne, Shandon"]
    - [Cobh, 51.8505, -8.294, neighbourhood, 160, "The emigrants' port and the Titanic's last call.", "Cobh"]
    - [Fitzgerald Park, 51.896, -8.496, park, 40, "Riverside lawns and a shaky footbridge."]
- name: Kilkenny
  country: IE
  center: [52.654, -7.252]
  food: "Red ale, in pubs along the Medieval Mile."
  tip: "Everything lies along one street, between the castle and the cathedral."
  sights:
    - [Kilkenny Castle, 52.6504, -7.2493, castle, 100, "The Butlers' seat, with a long picture gallery.", "Kilkenny Castle"]
    - [St Canice's Cathedral, 52.6567, -7.2572, worship, 55, "Its round tower can be climbed.", "St Canice's Cathedral"]
    - [Medieval Mile Museum, 52.652, -7.2523, museum, 45, "Merchants' tombs in a former church."]
    - [Rothe House, 52.6544, -7.2547, museum, 45, "A Tudor merchant's house and garden.", "Rothe House"]
    - [Black Abbey, 52.6542, -7.2578, worship, 20, "A Dominican church with a great window.", "Black Abbey"]
- name: Derry
  country: GB
  center: [54.998, -7.32]
  food: "An Ulster fry, and pubs on Waterloo Street."
  tip: "Local guides lead walks of the walls and the Bogside every day."
  sights:
    - [Derry City Walls, 54.9945, -7.3245, landmark, 65, "An unbroken circuit of the 1610s."]
    - [Museum of Free Derry, 54.9975, -7.3255, museum, 60, "The civil rights years and Bloody Sunday.", "Museum of Free Derry"]
    - [Free Derry Corner, 54.9958, -7.3268, street, 35, "The gable among the Bogside murals.", "Free Derry Corner"]
    - [Guildhall, 54.9977, -7.319, landmark, 40, "Stained glass and an exhibition on the Plantation.", "Guildhall, Derry"]
    - [Peace Bridge, 54.998, -7.3155, landmark, 25, "A curving footbridge over the Foyle.", "Peace Bridge (Foyle)"]
