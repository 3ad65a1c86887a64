# A sight is [name, latitude, longitude, kind, minutes, note, English Wikipedia title if known, { hours, months } if limited].
- name: Antigua Guatemala
  country: GT
  center: [14.557, -90.733]
  food: "Pepián stew and highland coffee."
  tip: "The volcanoes are clearest early in the morning."
  sights:
    - [Santa Catalina Arch, 14.5597, -90.734, landmark, 25, "A yellow arch that frames the Agua volcano."]
    - [Parque Central, 14.557, -90.7337, square, 45, "Arcades and the ruined cathedral."]
    - [La Merced, 14.5617, -90.7345, worship, 40, "A stucco front and a huge cloister fountain."]
    - [Cerro de la Cruz, 14.567, -90.731, viewpoint, 50, "The grid of the town under its volcano."]
    - [Convent of the Capuchins, 14.5597, -90.731, ruins, 45, "Nuns' cells around a circular court."]
    - [Casa Santo Domingo, 14.559, -90.727, museum, 70, "Crypts and galleries in a ruined monastery."]
- name: Arequipa
  country: PE
  center: [-16.399, -71.537]
  food: "Stuffed rocoto and prawn chowder in a picantería."
  tip: "At 2,300 m it is a good place to get used to the height."
  sights:
    - [Santa Catalina Monastery, -16.395, -71.5367, worship, 120, "A walled town of red and blue cloisters."]
    - [Plaza de Armas, -16.3988, -71.537, square, 45, "White volcanic stone, with the cathedral along one side."]
    - [Museo Santuarios Andinos, -16.4, -71.5378, museum, 60, "The Inca girl who was found frozen on Ampato."]
    - [Yanahuara, -16.3875, -71.542, viewpoint, 40, "Arches that frame El Misti."]
    - [San Camilo Market, -16.403, -71.535, market, 45, "Juice stalls and dozens of kinds of potato."]
- name: Atlanta
  country: US
  center: [33.760, -84.388]
  food: "Fried chicken, biscuits and peach cobbler."
  tip: "Traffic is heavy, and MARTA trains run from the airport to downtown."
  sights:
    - [Martin Luther King Jr. National Historical Park, 33.7555, -84.373, museum, 120, "His birthplace, his church and his tomb."]
    - [Georgia Aquarium, 33.7634, -84.395, aquarium, 170, "One of the largest in the world."]
    - [National Center for Civil and Human Rights, 33.764, -84.393, museum, 90, "With a lunch-counter sit-in to sit through."]
    - [Atlanta Botanical Garden, 33.79, -84.373, garden, 100, "A canopy walk and orchids, beside Piedmont Park."]
    - [Ponce City Market, 33.7726, -84.3657, market, 70, "A food hall on the BeltLine trail."]
    - [High Museum of Art, 33.79, -84.386, gallery, 100, "American and self-taught art."]
    - [World of Coca-Cola, 33.7628, -84.3926, museum, 80, "Ends in a tasting room."]
- name: Austin
  country: US
  center: [30.267, -97.743]
  food: "Brisket, breakfast tacos and food trucks."
  tip: "Bats leave the Congress Avenue Bridge at dusk from March to October."
  sights:
    - [Texas State Capitol, 30.2747, -97.7404, landmark, 60, "Pink granite, with free tours.", "Texas_State_Capitol"]
    - [Barton Springs Pool, 30.264, -97.771, park, 100, "A spring-fed pool that is cool all year.", "Barton_Springs_Pool"]
    - [South Congress, 30.249, -97.75, street, 70, "Boot shops, murals and cafés."]
    - [Bullock Texas State History Museum, 30.2803, -97.739, museum, 100, "With the hull of a French ship of 1686.", "Bullock_Texas_State_History_Museum"]
    - [Lady Bird Lake, 30.262, -97.75, park, 60, "A shore trail and kayaks for hire."]
    - [Blanton Museum of Art, 30.281, -97.7375, gallery, 80, "Ellsworth Kelly's chapel of coloured light."]
    - [Mount Bonnell, 30.321, -97.773, viewpoint, 35, "A short stair above the Colorado.", "Mount_Bonnell"]
- name: Charleston
  country: US
  center: [32.780, -79.932]
  food: "She-crab soup, oysters and Lowcountry rice dishes."
  tip: "Fort Sumter is reached only by the park's boat, so book it ahead."
  sights:
    - [The Battery, 32.77, -79.93, street, 50, "A sea wall lined with mansions."]
    - [Rainbow Row, 32.7755, -79.9273, landmark, 20, "Thirteen pastel Georgian houses."]
    - [Fort Sumter boat, 32.7905, -79.9255, castle, 150, "From Liberty Square to where the Civil War began."]
    - [International African American Museum, 32.7885, -79.926, museum, 110, "On the wharf where enslaved Africans were landed."]
    - [Charleston City Market, 32.781, -79.93, market, 40, "Sweetgrass baskets are woven at the stalls."]
    - [Waterfront Park, 32.778, -79.925, park, 30, "The pineapple fountain and swings on the pier."]
    - [Aiken-Rhett House, 32.7915, -79.935, museum, 60, "A town house and slave quarters, kept unrestored."]
- name: Denver
  country: US
  center: [39.745, -104.993]
  food: "Green chile, bison and local beer."
  tip: "The city is a mile high, so drink water and use sunscreen."
  sights:
    - [Denver Art Museum, 39.737, -104.9895, gallery, 130, "Strong in Indigenous and Western art."]
    - [Red Rocks Amphitheatre, 39.6654, -105.2057, nature, 110, "A stage between sandstone walls, with trails.", "Red_Rocks_Amphitheatre"]
    - [Union Station, 39.753, -105, landmark, 50, "A restored hall near Larimer Square."]
    - [Denver Botanic Gardens, 39.732, -104.961, garden, 90, "Alpine and prairie plants.", "Denver_Botanic_Gardens"]
    - [Colorado State Capitol, 39.7393, -104.985, landmark, 45, "A gold dome and the mile-high step."]
    - [Denver Museum of Nature and Science, 39.7475, -104.943, museum, 140, "Dinosaurs, gems and a view of the Rockies.", "Denver_Museum_of_Nature_and_Science"]
    - [RiNo, 39.762, -104.982, neighbourhood, 60, "Murals and breweries among warehouses."]
- name: Key West
  country: US
  center: [24.556, -81.803]
  food: "Conch fritters, pink shrimp and key lime pie."
  tip: "Parking is scarce, so leave the car and hire a bicycle."
  sights:
    - [Ernest Hemingway House, 24.5512, -81.8007, museum, 60, "The writer's studio and his six-toed cats."]
    - [Duval Street, 24.555, -81.803, street, 60, "Bars and wooden houses from the Gulf to the Atlantic."]
    - [Fort Zachary Taylor, 24.5475, -81.81, beach, 130, "A Civil War fort behind the island's best beach."]
    - [Mallory Square, 24.56, -81.8075, square, 45, "Street performers gather for the sunset."]
    - [Southernmost point buoy, 24.5465, -81.7975, landmark, 20, "Ninety miles from Cuba."]
    - [Truman Little White House, 24.5563, -81.807, museum, 60, "The president's winter quarters."]
    - [Key West Butterfly and Nature Conservatory, 24.5477, -81.797, garden, 50, "Butterflies and flamingos under glass."]
- name: Medellín
  country: CO
  center: [6.245, -75.573]
  food: "Bandeja paisa and arepas."
  tip: "Use the metro by day and a booked taxi at night, and keep your phone out of sight."
  sights:
    - [Comuna 13, 6.2525, -75.62, neighbourhood, 130, "Outdoor escalators and murals, best with a local guide."]
    - [Botero Plaza, 6.2523, -75.5683, square, 35, "Twenty-three of his bronzes."]
    - [Museum of Antioquia, 6.2525, -75.569, gallery, 80, "Botero's gift to his home town."]
    - [Metrocable to Santo Domingo, 6.293, -75.5417, viewpoint, 70, "A commuter cable car over the hillside districts."]
    - [Botanical Garden, 6.2707, -75.564, garden, 70, "Iguanas and a wooden orchid canopy."]
    - [Casa de la Memoria, 6.246, -75.5565, museum, 70, "The conflict, told by its victims."]
- name: Mérida
  country: MX
  center: [20.967, -89.623]
  food: "Cochinita pibil and lime soup."
  tip: "Rest in the afternoon heat; there is free music in a square on most nights."
  sights:
    - [Plaza Grande, 20.967, -89.6237, square, 50, "The cathedral and the Montejo house."]
    - [Paseo de Montejo, 20.983, -89.618, street, 70, "Mansions of the sisal boom."]
    - [Gran Museo del Mundo Maya, 21.0345, -89.63, museum, 110, "Maya life, past and present."]
    - [Mercado Lucas de Gálvez, 20.9625, -89.6215, market, 45, "Spice pastes, fruit and hammocks."]
    - [Parque de Santa Lucía, 20.971, -89.6225, square, 25, "Arcades, with serenades on Thursdays."]
    - [Dzibilchaltún, 21.091, -89.597, ruins, 110, "A Maya city aligned on the equinox."]
- name: Montevideo
  country: UY
  center: [-34.906, -56.199]
  food: "Grilled beef, chivito and Tannat."
  tip: "Dinner starts at nine, and the old city is empty on Sundays."
  sights:
    - [Ciudad Vieja, -34.907, -56.205, neighbourhood, 80, "Bookshops and faded palaces along Sarandí."]
    - [Mercado del Puerto, -34.902, -56.2117, market, 60, "Wood-fired grills under an iron roof."]
    - [Plaza Independencia, -34.9065, -56.1998, square, 30, "Artigas's tomb and the Palacio Salvo.", "Plaza_Independencia"]
    - [Solís Theatre, -34.9078, -56.201, theatre, 50, "Tours of the opera house of 1856.", "Solís_Theatre"]
    - [Rambla at Pocitos, -34.913, -56.145, beach, 80, "Where the city walks with its mate."]
    - [Andes 1972 Museum, -34.906, -56.2027, museum, 60, "The air crash and its survivors."]
- name: Nashville
  country: US
  center: [36.162, -86.779]
  food: "Hot chicken, barbecue and meat-and-three."
  tip: "The bars on Broadway charge no entry, and their bands play for tips."
  sights:
    - [Country Music Hall of Fame and Museum, 36.158, -86.776, museum, 140, "Costumes, guitars and recordings."]
    - [Ryman Auditorium, 36.1613, -86.7785, theatre, 60, "The Opry's old home, with its church pews."]
    - [Broadway, 36.161, -86.777, street, 60, "Honky-tonks with live music from the morning on."]
    - [Parthenon, 36.1497, -86.8133, landmark, 60, "A full-size copy, with a gilded Athena."]
    - [National Museum of African American Music, 36.1605, -86.7795, museum, 90, "From spirituals to hip-hop."]
    - [Grand Ole Opry House, 36.207, -86.692, theatre, 70, "Backstage tours by day."]
    - [John Seigenthaler Pedestrian Bridge, 36.162, -86.772, viewpoint, 25, "The skyline from the Cumberland."]
- name: Oaxaca
  aliases: [Oaxaca de Juárez]
  country: MX
  center: [17.062, -96.725]
  food: "Moles, tlayudas and mezcal."
  tip: "Go to Monte Albán at opening, as it has almost no shade."
  sights:
    - [Monte Albán, 17.044, -96.7678, ruins, 160, "The Zapotec capital on a levelled hilltop.", "Monte_Albán"]
    - [Church of Santo Domingo de Guzmán, 17.0657, -96.723, worship, 100, "A gilded church, with Mixtec gold in the monastery museum.", "Church_of_Santo_Domingo_de_Guzmán"]
    - [Zócalo, 17.0605, -96.7255, square, 40, "Laurels, arcades and the cathedral."]
    - [Mercado 20 de Noviembre, 17.0575, -96.727, market, 50, "A smoky aisle of grills, and hot chocolate."]
    - [Oaxaca Ethnobotanical Garden, 17.0667, -96.722, garden, 60, "The state's cacti, seen on a tour.", "Oaxaca_Ethnobotanical_Garden"]
    - [Jalatlaco, 17.067, -96.715, neighbourhood, 45, "Cobbles and murals."]
- name: Ottawa
  country: CA
  center: [45.423, -75.697]
  food: "The ByWard Market, and shawarma everywhere."
  tip: "Tours of Parliament are free but must be booked."
  sights:
    - [Parliament Hill, 45.4245, -75.6995, landmark, 70, "Gothic towers on a bluff above the river."]
    - [National Gallery of Canada, 45.4295, -75.699, gallery, 120, "The Group of Seven and Indigenous art.", "National_Gallery_of_Canada"]
    - [Canadian Museum of History, 45.43, -75.709, museum, 140, "A hall of totem poles, across the river.", "Canadian_Museum_of_History"]
    - [Rideau Canal, 45.4255, -75.696, landmark, 35, "A flight of eight hand-worked locks.", "Rideau_Canal"]
    - [ByWard Market, 45.4275, -75.6925, market, 50, "Stalls, bakeries and BeaverTails.", "ByWard_Market"]
    - [Canadian War Museum, 45.417, -75.717, museum, 120, "From early wars to peacekeeping.", "Canadian_War_Museum"]
- name: Panama City
  aliases: [Panamá]
  country: PA
  center: [8.975, -79.530]
  food: "Ceviche, sancocho and fried fish."
  tip: "Look up the day's ship times before going to the locks."
  sights:
    - [Miraflores Locks, 8.997, -79.591, landmark, 130, "Watch ships being lifted through the canal."]
    - [Casco Viejo, 8.9525, -79.535, neighbourhood, 110, "Restored squares and a sea wall facing the towers."]
    - [Panamá Viejo, 9.0065, -79.485, ruins, 80, "The first city, sacked by Henry Morgan."]
    - [Biomuseo, 8.932, -79.545, museum, 80, "How the isthmus changed life, in Gehry's coloured roofs."]
    - [Metropolitan Natural Park, 8.9945, -79.543, nature, 110, "Sloths and toucans inside the city."]
    - [Cinta Costera, 8.968, -79.531, park, 45, "The bayside promenade, by the fish market."]
- name: Portland
  country: US
  center: [45.520, -122.678]
  food: "Food carts, and breweries on the east side."
  tip: "There is no sales tax, and the light rail runs from the airport."
  sights:
    - [Portland Japanese Garden, 45.519, -122.708, garden, 90, "Eight gardens on a wooded hillside.", "Portland_Japanese_Garden"]
    - [Powell's City of Books, 45.523, -122.6815, landmark, 60, "A whole block of new and used books."]
    - [International Rose Test Garden, 45.519, -122.7053, garden, 40, "In bloom from late May to October.", "International_Rose_Test_Garden"]
    - [Pittock Mansion, 45.525, -122.716, viewpoint, 70, "A house of 1914 facing Mount Hood.", "Pittock_Mansion"]
    - [Lan Su Chinese Garden, 45.5256, -122.673, garden, 50, "Built by craftsmen from Suzhou.", "Lan_Su_Chinese_Garden"]
    - [Portland Art Museum, 45.516, -122.6835, gallery, 90, "Northwest and Native American art."]
    - [Tom McCall Waterfront Park, 45.518, -122.672, park, 35, "A walk under the Willamette's bridges.", "Tom_McCall_Waterfront_Park"]
- name: Quebec City
  aliases: [Québec]
  country: CA
  center: [46.812, -71.208]
  food: "Tourtière, poutine and maple pie."
  tip: "A funicular saves the stairs between the lower and upper towns."
  sights:
    - [Château Frontenac, 46.812, -71.205, landmark, 45, "The turreted hotel above the Dufferin boardwalk.", "Château_Frontenac"]
    - [Petit Champlain, 46.8125, -71.203, neighbourhood, 70, "Stone lanes and Place Royale below the cliff.", "Petit_Champlain"]
    - [Citadelle of Quebec, 46.8075, -71.2075, castle, 80, "A star fort that is still a garrison.", "Citadelle_of_Quebec"]
    - [Montmorency Falls, 46.891, -71.1477, nature, 110, "Higher than Niagara, with a bridge over the top.", "Montmorency_Falls"]
    - [Plains of Abraham, 46.802, -71.219, park, 60, "The battlefield of 1759.", "Plains_of_Abraham"]
    - [Musée de la civilisation, 46.815, -71.202, museum, 100, "Quebec's peoples, with much for children."]
    - [Notre-Dame de Québec, 46.8137, -71.206, worship, 25, "A gilded canopy in Canada's oldest parish."]
- name: Salvador
  country: BR
  center: [-12.973, -38.510]
  food: "Moqueca and acarajé."
  tip: "Keep to busy streets in the old centre, and take a taxi after dark."
  sights:
    - [Pelourinho, -12.9715, -38.508, neighbourhood, 110, "Steep painted streets, drummers and capoeira."]
    - [São Francisco Church, -12.9745, -38.509, worship, 30, "Famous for its gilding; repairs may keep it shut."]
    - [Elevador Lacerda, -12.974, -38.5133, viewpoint, 25, "The lift between the upper and lower city.", "Elevador_Lacerda"]
    - [Barra Lighthouse, -13.0103, -38.533, castle, 60, "A fort at the mouth of the bay."]
    - [Church of Nosso Senhor do Bonfim, -12.9237, -38.508, worship, 40, "Railings tied with wish ribbons."]
    - [Mercado Modelo, -12.973, -38.514, market, 40, "Crafts in the old customs house."]
    - [Porto da Barra, -13.0035, -38.533, beach, 80, "A calm cove facing the sunset."]
- name: San Antonio
  country: US
  center: [29.425, -98.490]
  food: "Puffy tacos, enchiladas and barbecue."
  tip: "The Alamo's church is free but needs a timed ticket."
  sights:
    - [The Alamo, 29.4257, -98.486, ruins, 80, "The mission of the 1836 siege."]
    - [River Walk, 29.424, -98.4885, street, 80, "Cypress-shaded paths a storey below the streets."]
    - [Mission San José, 29.362, -98.48, ruins, 70, "The largest of the Spanish missions."]
    - [Pearl District, 29.4425, -98.48, neighbourhood, 60, "A former brewery with food halls."]
    - [San Fernando Cathedral, 29.4245, -98.494, worship, 25, "Founded by Canary Islanders in the 1730s."]
    - [Market Square, 29.425, -98.4995, market, 45, "Mexican crafts and mariachis."]
- name: San Diego
  country: US
  center: [32.716, -117.161]
  food: "Fish tacos, and Little Italy's terraces."
  tip: "The coast is often grey until noon in May and June."
  sights:
    - [Balboa Park, 32.731, -117.15, park, 130, "Spanish-style museums and gardens along El Prado."]
    - [San Diego Zoo, 32.7353, -117.149, zoo, 240, "Canyons of animals, with a bus and a cable car.", "San_Diego_Zoo"]
    - [USS Midway Museum, 32.714, -117.175, museum, 160, "An aircraft carrier, from engine room to flight deck.", "USS_Midway_Museum"]
    - [La Jolla Cove, 32.8505, -117.273, beach, 100, "Sea lions under the cliffs.", "La_Jolla_Cove"]
    - [Old Town San Diego, 32.7545, -117.197, neighbourhood, 70, "Adobe houses from the Mexican years.", "Old_Town,_San_Diego"]
    - [Coronado Beach, 32.683, -117.184, beach, 90, "Wide sand in front of the red-roofed hotel."]
    - [Cabrillo National Monument, 32.674, -117.242, viewpoint, 80, "A lighthouse, tide pools and the whole bay."]
    - [Gaslamp Quarter, 32.7115, -117.16, neighbourhood, 45, "Victorian blocks of bars and restaurants."]
- name: Santa Fe
  country: US
  center: [35.687, -105.938]
  food: "Enchiladas with red or green chile; ask for Christmas to get both."
  tip: "The town lies at 2,100 m, and evenings are cold even in summer."
  sights:
    - [Santa Fe Plaza, 35.6874, -105.9385, square, 50, "Native artists sell under the portal of the Palace of the Governors."]
    - [Georgia O'Keeffe Museum, 35.689, -105.941, gallery, 70, "Her flowers, bones and mesas; book a time."]
    - [Canyon Road, 35.682, -105.928, street, 90, "Galleries in adobe houses."]
    - [Meow Wolf, 35.654, -105.997, gallery, 130, "A house whose fridge opens on other worlds.", "Meow_Wolf"]
    - [Museum of International Folk Art, 35.664, -105.926, museum, 90, "Toy villages from a hundred countries.", "Museum_of_International_Folk_Art"]
    - [Loretto Chapel, 35.6856, -105.9377, worship, 20, "Known for its spiral stair.", "Loretto_Chapel"]
    - [Cathedral Basilica of St. Francis of Assisi, 35.6866, -105.9363, worship, 25, "French Romanesque among the adobe."]
- name: Savannah
  country: US
  center: [32.078, -81.092]
  food: "Shrimp and grits, fried chicken and pralines."
  tip: "A free shuttle loops the historic district; summer afternoons are very humid."
  sights:
    - [Forsyth Park, 32.068, -81.096, park, 50, "A white fountain under live oaks."]
    - [Chippewa Square, 32.0758, -81.093, square, 45, "Follow Bull Street from one shaded square to the next."]
    - [Owens–Thomas House, 32.0773, -81.0893, museum, 70, "A Regency house and its slave quarters."]
    - [River Street, 32.0815, -81.089, street, 50, "Cotton warehouses on ballast-stone ramps."]
    - [Cathedral Basilica of St. John the Baptist, 32.0733, -81.091, worship, 30, "Twin spires and painted vaults."]
    - [Bonaventure Cemetery, 32.045, -81.05, garden, 80, "Statues and Spanish moss above the river."]
    - [Wormsloe Historic Site, 31.98, -81.069, ruins, 80, "A long avenue of oaks leads to colonial ruins."]
- name: Valparaíso
  country: CL
  center: [-33.044, -71.624]
  food: "Conger soup, razor clams and chorrillana."
  tip: "Carry coins for the funiculars, and avoid the port quarter after dark."
  sights:
    - [Cerro Alegre, -33.043, -71.629, neighbourhood, 110, "Murals, stairs and tin-clad houses."]
    - [La Sebastiana, -33.0535, -71.6225, museum, 70, "Neruda's ship-like house."]
    - [Paseo Gervasoni, -33.041, -71.626, viewpoint, 35, "A terrace at the top of the oldest funicular."]
    - [Plaza Sotomayor, -33.0385, -71.629, square, 40, "The navy's palace, by the harbour launches.", "Plaza_Sotomayor"]
    - [Paseo 21 de Mayo, -33.032, -71.631, viewpoint, 40, "Looks down on the container port."]
- name: Victoria
  country: CA
  center: [48.424, -123.367]
  food: "Salmon, fish and chips, and afternoon tea."
  tip: "Reserve the ferry if you bring a car."
  sights:
    - [Butchart Gardens, 48.565, -123.469, garden, 170, "A quarry turned into a sunken garden.", "Butchart_Gardens"]
    - [Inner Harbour, 48.422, -123.369, square, 50, "The Empress hotel and the domed legislature."]
    - [Royal BC Museum, 48.42, -123.3675, museum, 110, "The province's nature and peoples."]
    - [Craigdarroch Castle, 48.4226, -123.344, castle, 60, "A coal baron's mansion.", "Craigdarroch_Castle"]
    - [Beacon Hill Park, 48.412, -123.363, park, 60, "Peacocks and a shore facing the Olympic Mountains.", "Beacon_Hill_Park"]
    - [Fisherman's Wharf, 48.423, -123.383, neighbourhood, 40, "Floating homes and food stands."]
    - [Fan Tan Alley, 48.429, -123.368, street, 25, "A very narrow lane in Canada's oldest Chinatown.", "Fan_Tan_Alley"]
- name: Houston
  country: US
  center: [29.758, -95.365]
  food: "Tex-Mex, brisket and Viet-Cajun crawfish."
  tip: "The Red Line tram links downtown with the Museum District; the rest needs a car."
  sights:
    - [Museum of Fine Arts Houston, 29.7256, -95.3905, gallery, 150, "Three buildings joined by tunnels of light.", "Museum of Fine Arts, Houston"]
    - [Houston Museum of Natural Science, 29.722, -95.3895, museum, 140, "Dinosaurs, gems and a butterfly house.", "Houston Museum of Natural Science"]
    - [Menil Collection, 29.7373, -95.3985, gallery, 90, "Surrealists in daylight, near the Rothko Chapel; shut Mondays and Tuesdays.", "Menil Collection"]
    - [Buffalo Bayou Park, 29.7615, -95.385, park, 70, "Waterside trails under the skyline."]
    - [Hermann Park, 29.718, -95.39, park, 60, "A Japanese garden and a miniature railway.", "Hermann Park"]
    - [Waterwall Park, 29.736, -95.461, landmark, 25, "A horseshoe of falling water six storeys high."]
- name: Dallas
  country: US
  center: [32.782, -96.8]
  food: "Smoked brisket, tacos and frozen margaritas."
  tip: "The old M-Line trolley runs from the Arts District through Uptown."
  sights:
    - [Sixth Floor Museum, 32.7798, -96.8085, museum, 110, "The Kennedy assassination, told at the window over Dealey Plaza.", "Sixth Floor Museum at Dealey Plaza"]
    - [Dallas Museum of Art, 32.7877, -96.801, gallery, 110, "Five thousand years, with much ancient American gold.", "Dallas Museum of Art"]
    - [Dallas Arboretum, 32.8225, -96.717, garden, 130, "Massed flowers on White Rock Lake.", "Dallas Arboretum and Botanical Garden"]
    - [Perot Museum, 32.7869, -96.8066, museum, 130, "Hands-on science in a concrete cube.", "Perot Museum of Nature and Science"]
    - [Reunion Tower, 32.7755, -96.809, viewpoint, 50, "A deck inside the lit ball.", "Reunion Tower"]
    - [Klyde Warren Park, 32.7894, -96.8017, park, 35, "Lawns and food trucks on top of a freeway.", "Klyde Warren Park"]
    - [Bishop Arts District, 32.749, -96.828, neighbourhood, 70, "Small shops and pie in Oak Cliff."]
- name: La Paz
  country: BO
  center: [-16.498, -68.137]
  food: "Salteñas in the morning, and peanut soup at lunch."
  tip: "The city lies at 3,600 m and its airport higher, so do little on the first day."
  sights:
    - [Mi Teleférico, -16.4915, -68.1445, viewpoint, 80, "Ride the red cable car from the old station to the rim at El Alto.", "Mi Teleférico"]
    - [Witches' Market, -16.4975, -68.1385, market, 45, "Herbs, charms and offerings for Pachamama.", "The Witches' Market"]
    - [Basilica of San Francisco, -16.4963, -68.1372, worship, 50, "Andean faces and birds are carved into its baroque front."]
    - [Plaza Murillo, -16.4957, -68.1336, square, 30, "The congress clock runs anticlockwise.", "Plaza Murillo"]
    - [Valle de la Luna, -16.5675, -68.094, nature, 70, "Paths among spires of eroded clay.", "Valle de la Luna (Bolivia)"]
    - [Calle Jaén, -16.492, -68.136, street, 50, "A cobbled colonial lane of small museums."]
- name: Sedona
  country: US
  center: [34.87, -111.761]
  getAround: car
  food: "Southwestern cooking and prickly pear."
  tip: "Trailhead car parks fill by eight; carry more water than seems needed."
  sights:
    - [Cathedral Rock, 34.8253, -111.7885, nature, 110, "A steep scramble to a saddle between spires.", "Cathedral Rock"]
    - [Chapel of the Holy Cross, 34.832, -111.7668, worship, 40, "Built into the red rock.", "Chapel of the Holy Cross (Sedona, Arizona)"]
    - [Devil's Bridge Trail, 34.9028, -111.8138, nature, 150, "A walk to a sandstone arch."]
    - [Airport Mesa, 34.853, -111.79, viewpoint, 40, "The whole valley at once."]
    - [Bell Rock, 34.8055, -111.7665, nature, 70, "Easy paths round a butte.", "Bell Rock (Arizona)"]
    - [Tlaquepaque, 34.862, -111.7635, market, 60, "Galleries in shaded courtyards."]
    - [Slide Rock State Park, 34.944, -111.753, nature, 110, "A natural water chute in Oak Creek Canyon.", "Slide Rock State Park"]
- name: Berkeley
  country: US
  center: [37.872, -122.273]
  getAround: transit
  food: "Californian cooking on north Shattuck Avenue."
  tip: "BART stops a block from the campus."
  sights:
    - [University of California Campus, 37.8703, -122.2595, neighbourhood, 75, "Sather Gate, Sproul Plaza and groves by a creek.", "Sather Gate"]
    - [Sather Tower, 37.8721, -122.2578, viewpoint, 35, "A lift to the bells and a view of the bay.", "Sather Tower", { hours: "10:00-16:00" }]
    - [Telegraph Avenue, 37.866, -122.2587, street, 45, "Record shops and bookshops.", "Telegraph Avenue"]
    - [UC Botanical Garden, 37.8753, -122.2387, garden, 90, "Plants by continent, in a canyon.", "University of California Botanical Garden"]
    - [Berkeley Art Museum, 37.8708, -122.2664, gallery, 70, "With the Pacific Film Archive.", "Berkeley Art Museum and Pacific Film Archive"]
    - [Tilden Regional Park, 37.8965, -122.25, nature, 110, "Trails and a lake in the hills.", "Tilden Regional Park"]
- name: Monterey
  country: US
  center: [36.6, -121.895]
  food: "Clam chowder, sand dabs and artichokes."
  tip: "Summer mornings are foggy; check Highway 1 before driving to Big Sur."
  sights:
    - [Monterey Bay Aquarium, 36.6182, -121.9017, aquarium, 170, "A kelp forest and sea otters.", "Monterey Bay Aquarium"]
    - [Point Lobos, 36.519, -121.949, nature, 140, "Cypress headlands and seals.", "Point Lobos"]
    - [Cannery Row, 36.615, -121.8995, street, 45, "Steinbeck's sardine street.", "Cannery Row"]
    - [Carmel-by-the-Sea, 36.555, -121.923, neighbourhood, 95, "Cottages and galleries above a white beach.", "Carmel-by-the-Sea, California"]
    - [Old Fisherman's Wharf, 36.6045, -121.8925, landmark, 40, "Whale-watching boats leave from here.", "Fisherman's Wharf (Monterey, California)"]
    - [Lone Cypress, 36.569, -121.965, viewpoint, 50, "On the 17-Mile Drive.", "Lone Cypress"]
- name: Santa Barbara
  country: US
  center: [34.421, -119.698]
  food: "Sea urchin, tacos and local Pinot Noir."
  tip: "The station is two blocks from the beach."
  sights:
    - [Mission Santa Barbara, 34.4383, -119.7137, worship, 60, "Twin towers and a rose garden.", "Mission Santa Barbara"]
    - [Santa Barbara County Courthouse, 34.4243, -119.7023, landmark, 45, "Murals, and a view from the clock tower.", "Santa Barbara County Courthouse"]
    - [Stearns Wharf, 34.41, -119.6857, landmark, 45, "A wooden pier of 1872.", "Stearns Wharf"]
    - [State Street, 34.4195, -119.699, street, 60, "White arcades and courtyards."]
    - [Santa Barbara Botanic Garden, 34.457, -119.71, garden, 85, "Californian plants in a canyon.", "Santa Barbara Botanic Garden"]
    - [East Beach, 34.416, -119.672, beach, 80, "Palms and volleyball courts."]
- name: Jasper
  country: CA
  center: [52.876, -118.082]
  getAround: car
  food: "Alberta beef and bison."
  tip: "A park pass is needed, and some trails are still shut after the 2024 fire."
  sights:
    - [Pyramid Lake, 52.9215, -118.092, nature, 75, "A footbridge to a small island.", "Pyramid Lake (Alberta)"]
    - [Jasper SkyTram, 52.8455, -118.1235, viewpoint, 130, "Up The Whistlers.", "Jasper Skytram", { months: [4, 5, 6, 7, 8, 9, 10] }]
    - [Lake Annette, 52.902, -118.044, nature, 70, "A level loop and a sandy shore."]
    - [Medicine Lake, 52.872, -117.805, viewpoint, 35, "It drains underground each autumn.", "Medicine Lake (Alberta)"]
    - [Old Fort Point, 52.871, -118.062, viewpoint, 65, "A short climb above the Athabasca."]
- name: San Miguel de Allende
  country: MX
  center: [20.914, -100.744]
  food: "Enchiladas mineras on a roof terrace."
  tip: "It lies at 1,900 metres, so evenings are cool."
  sights:
    - [Parroquia de San Miguel Arcángel, 20.9133, -100.7437, worship, 45, "Pink spires over the main garden."]
    - [Fábrica La Aurora, 20.9225, -100.7405, gallery, 80, "Studios in an old textile mill."]
    - [El Charco del Ingenio, 20.9175, -100.7275, garden, 100, "Cacti above a canyon."]
    - [Mercado de Artesanías, 20.9178, -100.7415, market, 50, "Tin, glass and weaving."]
    - [El Mirador, 20.9085, -100.738, viewpoint, 25, "The domes from the hill."]
    - [Sanctuary of Atotonilco, 21.005, -100.7945, worship, 50, "Every surface is painted.", "Sanctuary of Atotonilco"]
- name: Mendoza
  country: AR
  center: [-32.89, -68.844]
  food: "Asado with Malbec."
  tip: "Most wineries take visitors only by appointment."
  sights:
    - [General San Martín Park, -32.8905, -68.868, park, 90, "A lake and rose garden, watered by canals.", "General San Martín Park"]
    - [Maipú Wineries, -32.959, -68.754, neighbourhood, 200, "Old bodegas close enough to cycle between."]
    - [Plaza Independencia, -32.8897, -68.8445, square, 35, "The centre of five leafy squares."]
    - [Cerro de la Gloria, -32.888, -68.8915, viewpoint, 50, "A monument to the Army of the Andes.", "Cerro de la Gloria"]
    - [Mercado Central, -32.8855, -68.8413, market, 35, "Empanadas and cured meats."]
- name: Paraty
  country: BR
  center: [-23.22, -44.715]
  food: "Moqueca and cachaça."
  tip: "Spring tides wash into the streets, and the cobbles are rough."
  sights:
    - [Paraty Historic Centre, -23.2195, -44.7125, neighbourhood, 100, "White colonial houses with bright doors.", "Paraty"]
    - [Paraty Bay Schooners, -23.2208, -44.7095, nature, 270, "Boats leave the pier for islands and coves."]
    - [Church of Santa Rita, -23.2215, -44.7115, worship, 25, "The town's emblem, of 1722."]
    - [Forte Defensor Perpétuo, -23.212, -44.711, castle, 45, "Cannon on a wooded hill."]
    - [Tobogã Waterfall, -23.2135, -44.792, nature, 80, "A smooth rock slide."]
- name: Saint Paul
  country: US
  center: [44.944, -93.093]
  getAround: car
  food: "Walleye, and Hmong market food."
  tip: "Skyways link the downtown blocks in winter."
  sights:
    - [Cathedral of Saint Paul, 44.9469, -93.1089, worship, 40, "A granite dome above the city.", "Cathedral of Saint Paul (Minnesota)"]
    - [Minnesota State Capitol, 44.9552, -93.1022, landmark, 60, "Marble, with gilded horses on the roof.", "Minnesota State Capitol"]
    - [Science Museum of Minnesota, 44.9425, -93.0987, museum, 140, "Dinosaurs on the Mississippi bluff.", "Science Museum of Minnesota"]
    - [Minnesota History Center, 44.9497, -93.1053, museum, 100, "The state's story, from the Dakota onward.", "Minnesota History Center"]
    - [Summit Avenue, 44.9415, -93.1205, street, 55, "Miles of Victorian mansions.", "Summit Avenue (St. Paul)"]
    - [Como Park Zoo and Conservatory, 44.9815, -93.151, zoo, 130, "A glasshouse of 1915 beside a small zoo.", "Como Park Zoo and Conservatory"]
