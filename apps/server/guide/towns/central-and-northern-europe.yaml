# A sight is [name, latitude, longitude, kind, minutes, note, English Wikipedia title if known, { hours, months } if limited].
- name: Belgrade
  country: RS
  center: [44.816, 20.460]
  food: "Grills and rakija in a kafana."
  tip: "Prices are in dinars, and many signs are in Cyrillic only."
  sights:
    - [Belgrade Fortress, 44.823, 20.45, castle, 110, "Ramparts above the meeting of the Sava and the Danube.", "Belgrade_Fortress"]
    - [Church of Saint Sava, 44.798, 20.469, worship, 45, "A huge dome lined with gold mosaic.", "Church_of_Saint_Sava"]
    - [Knez Mihailova Street, 44.8175, 20.457, street, 40, "The promenade from Republic Square to the fortress."]
    - [Nikola Tesla Museum, 44.805, 20.4707, museum, 60, "Coils are demonstrated on the tour."]
    - [Skadarlija, 44.818, 20.4645, street, 35, "A cobbled lane of old taverns.", Skadarlija]
    - [Museum of Yugoslavia, 44.787, 20.452, museum, 80, "Tito's tomb and his gifts."]
    - [Zemun, 44.848, 20.41, neighbourhood, 80, "A Habsburg town on the Danube, under the Gardoš tower.", Zemun]
- name: Bergen
  country: "NO"
  center: [60.394, 5.325]
  food: "Fish soup, prawns and cod."
  tip: "It rains on most days, so go up a mountain as soon as it clears."
  sights:
    - [Bryggen, 60.3975, 5.323, neighbourhood, 70, "The Hanseatic wharf's leaning wooden alleys.", Bryggen]
    - [Fløibanen, 60.3963, 5.3285, viewpoint, 100, "A funicular to forest paths above the fjord.", Fløibanen]
    - [Fish Market, 60.3947, 5.3255, market, 30, "Stalls at the head of the harbour."]
    - [Bergenhus Fortress, 60.4, 5.318, castle, 60, "A medieval royal hall and tower."]
    - [Kode, 60.389, 5.327, gallery, 90, "Munch and Astrup by the lake."]
    - [Troldhaugen, 60.3197, 5.3295, museum, 90, "Grieg's villa and composing hut.", Troldhaugen]
- name: Bern
  aliases: [Berne]
  country: CH
  center: [46.948, 7.447]
  food: "Rösti and the Bernese platter, in vaulted cellars."
  tip: "Be at the Zytglogge four minutes before the hour."
  sights:
    - [Zytglogge, 46.948, 7.4478, landmark, 40, "The clock tower, at the head of arcaded Kramgasse.", Zytglogge]
    - [Bern Minster, 46.9472, 7.4515, worship, 50, "A Last Judgement portal and Switzerland's tallest spire.", "Bern_Minster"]
    - [Rosengarten, 46.9515, 7.46, viewpoint, 45, "The old town in its river loop, above the bear park."]
    - [Federal Palace, 46.9466, 7.444, landmark, 30, "The parliament, with a terrace facing the Alps."]
    - [Bern Historical Museum, 46.943, 7.449, museum, 110, "Burgundian tapestries and the Einstein Museum.", "Bern_Historical_Museum"]
    - [Zentrum Paul Klee, 46.949, 7.474, gallery, 80, "Klee's work under three steel waves.", "Zentrum_Paul_Klee"]
- name: Bratislava
  country: SK
  center: [48.144, 17.109]
  food: "Dumplings with sheep's cheese."
  tip: "Stamp your ticket as you board; Vienna is an hour away by train."
  sights:
    - [Bratislava Castle, 48.142, 17.1, castle, 80, "Four white towers above the Danube.", "Bratislava_Castle"]
    - [Main Square, 48.1435, 17.1085, square, 45, "The old town hall, and bronze figures in the lanes around."]
    - [St Martin's Cathedral, 48.142, 17.105, worship, 30, "Where Hungary's kings were crowned."]
    - [Blue Church, 48.1434, 17.117, worship, 20, "Art Nouveau in pale blue.", "Blue_Church"]
    - [UFO Tower, 48.137, 17.1045, viewpoint, 40, "A deck on top of the bridge's pylon."]
    - [Devín Castle, 48.174, 16.978, ruins, 100, "A crag where the Morava meets the Danube."]
- name: Bucharest
  country: RO
  center: [44.433, 26.100]
  food: "Cabbage rolls, grilled mici and papanași."
  tip: "Tours of the Parliament need a booking and a passport."
  sights:
    - [Palace of the Parliament, 44.4275, 26.0875, palace, 100, "Ceaușescu's colossal marble halls.", "Palace_of_the_Parliament"]
    - [Lipscani, 44.4318, 26.101, neighbourhood, 70, "The old town, with the little Stavropoleos church.", Lipscani]
    - [Romanian Athenaeum, 44.4413, 26.0973, theatre, 35, "A domed concert hall ringed by a fresco.", "Romanian_Athenaeum"]
    - [Village Museum, 44.472, 26.077, museum, 110, "Farmhouses and wooden churches beside a lake."]
    - [National Museum of Art of Romania, 44.4394, 26.096, gallery, 90, "Icons and Brâncuși in the royal palace.", "National_Museum_of_Art_of_Romania"]
    - [Cișmigiu Gardens, 44.437, 26.091, park, 40, "The oldest park, with rowing boats.", "Cișmigiu_Gardens"]
- name: Cologne
  aliases: [Köln]
  country: DE
  center: [50.938, 6.958]
  food: "Brewery halls serve Kölsch in small glasses."
  tip: "Waiters keep bringing beer until you put the mat on your glass."
  sights:
    - [Cologne Cathedral, 50.9413, 6.958, worship, 90, "The shrine of the Magi, and 533 steps up the south tower.", "Cologne_Cathedral"]
    - [Museum Ludwig, 50.9408, 6.96, gallery, 100, "Pop art, expressionists and many Picassos.", "Museum_Ludwig"]
    - [Altstadt, 50.9385, 6.961, neighbourhood, 50, "Gabled houses around Great St Martin."]
    - [Hohenzollern Bridge, 50.9414, 6.9657, landmark, 35, "Cross the Rhine for the view back.", "Hohenzollern_Bridge"]
    - [Chocolate Museum, 50.932, 6.964, museum, 90, "A working line and a chocolate fountain."]
    - [Wallraf–Richartz Museum, 50.9375, 6.9585, gallery, 80, "Medieval Cologne painters to the impressionists.", "Wallraf–Richartz_Museum"]
- name: Dresden
  country: DE
  center: [51.051, 13.738]
  food: "Sauerbraten in the old town, and livelier tables in the Neustadt."
  tip: "The Historic Green Vault has timed tickets, and the castle closes on Tuesdays."
  sights:
    - [Zwinger, 51.053, 13.734, palace, 130, "Baroque pavilions, with Raphael's Sistine Madonna."]
    - [Frauenkirche, 51.052, 13.7415, worship, 50, "Rebuilt from its rubble, with a dome to climb."]
    - [Dresden Castle, 51.0527, 13.737, museum, 130, "The Saxon treasury in the Green Vault.", "Dresden_Castle"]
    - [Brühl's Terrace, 51.0533, 13.742, viewpoint, 30, "A promenade above the Elbe steamers.", "Brühl's_Terrace"]
    - [Semperoper, 51.0545, 13.735, theatre, 50, "The opera house, seen on a tour.", Semperoper]
    - [Kunsthofpassage, 51.068, 13.7545, neighbourhood, 50, "Painted courtyards in the Neustadt."]
    - [Großer Garten, 51.038, 13.763, park, 70, "A baroque park with a miniature railway.", "Großer_Garten"]
- name: Frankfurt
  aliases: [Frankfurt am Main]
  country: DE
  center: [50.111, 8.682]
  food: "Apple wine and green sauce in Sachsenhausen."
  tip: "The riverbank museums share a two-day ticket."
  sights:
    - [Römerberg, 50.1104, 8.682, square, 45, "The gabled town hall and the rebuilt old lanes."]
    - [Städel, 50.103, 8.674, gallery, 120, "Seven centuries of painting, from Van Eyck on.", Städel]
    - [Main Tower, 50.1124, 8.672, viewpoint, 45, "An open deck among the banks' towers.", "Main_Tower"]
    - [Frankfurt Cathedral, 50.1107, 8.6853, worship, 30, "Where emperors were elected and crowned."]
    - [Goethe House, 50.111, 8.6776, museum, 70, "The poet's family home.", "Goethe_House"]
    - [Kleinmarkthalle, 50.113, 8.6835, market, 35, "Sausage stands and a wine balcony."]
    - [Palmengarten, 50.123, 8.657, garden, 80, "Glasshouses and a boating pond.", Palmengarten]
- name: Gdańsk
  aliases: [Danzig]
  country: PL
  center: [54.349, 18.653]
  food: "Pierogi, herring and Baltic cod."
  tip: "Local trains reach Sopot's beach in twenty minutes."
  sights:
    - [Long Market, 54.3485, 18.653, street, 60, "Merchants' houses and the Neptune fountain."]
    - [European Solidarity Centre, 54.361, 18.6495, museum, 130, "The strikes that ended communism, at the shipyard gate.", "European_Solidarity_Centre"]
    - [Museum of the Second World War, 54.356, 18.66, museum, 170, "The war as civilians lived it.", "Museum_of_the_Second_World_War"]
    - [St. Mary's Church, 54.35, 18.653, worship, 50, "A vast brick nave, with amber stalls in the street behind."]
    - [Crane Gate, 54.3506, 18.6575, landmark, 30, "A medieval port crane on the Motława."]
    - [Westerplatte, 54.407, 18.671, ruins, 80, "Where the war's first shots fell."]
- name: Geneva
  aliases: [Genève]
  country: CH
  center: [46.204, 6.147]
  food: "Fondue, and perch fillets from the lake."
  tip: "Hotel guests ride trams and the yellow lake boats for free."
  sights:
    - [Jet d'Eau, 46.2074, 6.156, landmark, 30, "A 140 m fountain at the end of a jetty.", "Jet_d'Eau"]
    - [St. Pierre Cathedral, 46.201, 6.1485, worship, 70, "Calvin's church, with towers above and excavations below.", "St._Pierre_Cathedral"]
    - [Palace of Nations, 46.2266, 6.14, landmark, 90, "Tours of the United Nations need a booking and a passport."]
    - [International Red Cross and Red Crescent Museum, 46.2274, 6.137, museum, 90, "Humanitarian work, told by witnesses."]
    - [Parc des Bastions, 46.2, 6.145, park, 35, "The Reformation Wall and giant chessboards."]
    - [CERN Science Gateway, 46.2335, 6.0557, museum, 140, "Particle physics, at the end of tram 18."]
    - [Bains des Pâquis, 46.21, 6.154, beach, 50, "Lake baths on a pier."]
- name: Gothenburg
  aliases: [Göteborg]
  country: SE
  center: [57.705, 11.970]
  food: "Prawns, herring and other west-coast seafood."
  tip: "Ferries to the southern islands run on a tram ticket."
  sights:
    - [Haga, 57.6985, 11.956, neighbourhood, 60, "Wooden houses and huge cinnamon buns."]
    - [Gothenburg Museum of Art, 57.6965, 11.9806, gallery, 90, "Nordic painting from around 1900.", "Gothenburg_Museum_of_Art"]
    - [Universeum, 57.6957, 11.989, aquarium, 150, "A rainforest and ocean tanks indoors.", Universeum]
    - [Gothenburg Botanical Garden, 57.682, 11.95, garden, 90, "A rock garden and wooded valleys.", "Gothenburg_Botanical_Garden"]
    - [Skansen Kronan, 57.696, 11.955, viewpoint, 30, "A round fort above Haga.", "Skansen_Kronan"]
    - [Feskekörka, 57.701, 11.958, market, 30, "A fish hall shaped like a church.", Feskekôrka]
- name: Hamburg
  country: DE
  center: [53.550, 9.993]
  food: "Fish rolls by the harbour, and Portuguese grills behind it."
  tip: "Harbour ferry 62 runs on an ordinary transport ticket."
  sights:
    - [Speicherstadt, 53.544, 9.992, neighbourhood, 60, "Brick warehouses standing in canals.", Speicherstadt]
    - [Elbphilharmonie, 53.5413, 9.984, viewpoint, 50, "A curved escalator leads to the concert hall's terrace.", Elbphilharmonie]
    - [Miniatur Wunderland, 53.5437, 9.9885, museum, 170, "A vast model railway with a working airport; book a time.", "Miniatur_Wunderland"]
    - [Landungsbrücken, 53.5457, 9.967, landmark, 60, "Floating piers, and the old tunnel under the Elbe."]
    - [St. Michael's Church, 53.5484, 9.979, worship, 45, "A white baroque hall with a tower to climb."]
    - [Hamburger Kunsthalle, 53.555, 10.003, gallery, 110, "Friedrich's Wanderer, and seven centuries around it.", "Hamburger_Kunsthalle"]
    - [Hamburg City Hall, 53.5503, 9.992, landmark, 35, "A grand front near the Alster lake.", "Hamburg_City_Hall"]
    - [Planten un Blomen, 53.56, 9.982, park, 60, "Gardens on the old ramparts.", "Planten_un_Blomen"]
- name: Heidelberg
  country: DE
  center: [49.411, 8.706]
  food: "Student taverns, and Palatinate wine."
  tip: "The castle ticket includes the funicular."
  sights:
    - [Heidelberg Castle, 49.4106, 8.7153, castle, 120, "Red Renaissance ruins with a giant wine barrel.", "Heidelberg_Castle"]
    - [Old Bridge, 49.4143, 8.7095, landmark, 25, "A twin-towered gate and a brass monkey."]
    - [Philosophenweg, 49.416, 8.703, viewpoint, 70, "A hillside path facing the town and castle."]
    - [Church of the Holy Spirit, 49.412, 8.7095, worship, 30, "On the market square, with stalls between its buttresses."]
    - [Student Prison, 49.4113, 8.7067, museum, 30, "Cells covered in their inmates' drawings."]
    - [Königstuhl, 49.403, 8.728, viewpoint, 70, "Old wooden cars climb to the summit."]
- name: Innsbruck
  country: AT
  center: [47.268, 11.394]
  food: "Dumplings, gröstl and Kaiserschmarrn."
  tip: "Look at the summit webcam before paying for the cable car."
  sights:
    - [Nordkette, 47.2707, 11.3965, viewpoint, 190, "A funicular and two cable cars climb from here to 2,250 m."]
    - [Golden Roof, 47.2686, 11.3932, landmark, 35, "Maximilian's balcony of gilded tiles, in the arcaded old town."]
    - [Hofkirche, 47.2684, 11.3955, worship, 40, "Twenty-eight bronze figures guard an empty tomb."]
    - [Hofburg, 47.269, 11.3947, palace, 60, "Maria Theresa's state rooms."]
    - [Ambras Castle, 47.2567, 11.435, castle, 100, "Armour and a Renaissance cabinet of wonders.", "Ambras_Castle"]
    - [Bergisel Ski Jump, 47.247, 11.4, viewpoint, 60, "Zaha Hadid's tower, with the jumper's view.", "Bergisel_Ski_Jump"]
- name: Ljubljana
  country: SI
  center: [46.051, 14.506]
  food: "Carniolan sausage and rolled štruklji by the river."
  tip: "The centre is closed to cars, and small electric carts give free lifts."
  sights:
    - [Ljubljana Castle, 46.049, 14.5085, castle, 90, "Walk up or take the funicular, then climb the tower.", "Ljubljana_Castle"]
    - [Triple Bridge, 46.0511, 14.5062, landmark, 30, "Plečnik's three spans at Prešeren Square.", "Triple_Bridge"]
    - [Ljubljana Central Market, 46.0513, 14.5095, market, 45, "A riverside colonnade, liveliest in the morning.", "Ljubljana_Central_Market"]
    - [Dragon Bridge, 46.052, 14.5104, landmark, 15, "Four copper dragons from 1901."]
    - [Tivoli City Park, 46.055, 14.495, park, 60, "A promenade with open-air photographs.", "Tivoli_City_Park"]
    - [Ljubljana Cathedral, 46.0507, 14.508, worship, 25, "Baroque frescoes behind sculpted bronze doors.", "Ljubljana_Cathedral"]
    - [Metelkova, 46.0567, 14.5167, neighbourhood, 30, "Former barracks covered in art.", Metelkova]
- name: Lucerne
  aliases: [Luzern]
  country: CH
  center: [47.051, 8.306]
  food: "Veal in puff pastry, rösti and fondue."
  tip: "Hotel guests get a card for free town buses."
  sights:
    - [Kapellbrücke, 47.0517, 8.3075, landmark, 30, "A roofed wooden bridge with painted gables.", Kapellbrücke]
    - [Lake Lucerne, 47.051, 8.311, nature, 120, "Paddle steamers leave from beside the station."]
    - [Musegg Wall, 47.055, 8.304, viewpoint, 50, "Nine towers, several open in the warmer months."]
    - [Lion Monument, 47.0584, 8.311, landmark, 20, "A dying lion cut into the cliff.", "Lion_Monument"]
    - [Swiss Museum of Transport, 47.0527, 8.336, museum, 170, "Trains, aircraft and much to try out.", "Swiss_Museum_of_Transport"]
    - [Rosengart Collection, 47.0494, 8.3075, gallery, 70, "Picasso and Klee."]
- name: Nuremberg
  aliases: [Nürnberg]
  country: DE
  center: [49.454, 11.077]
  food: "Small grilled sausages by the half dozen, and gingerbread."
  tip: "The Christmas market fills the old town through Advent."
  sights:
    - [Nuremberg Castle, 49.458, 11.076, castle, 90, "The emperors' castle, with a double chapel and a deep well.", "Nuremberg_Castle"]
    - [Hauptmarkt, 49.454, 11.0773, square, 35, "The gilded fountain, and a clock that performs at noon."]
    - [Germanisches Nationalmuseum, 49.448, 11.0755, museum, 130, "German art and craft, with the oldest surviving globe.", "Germanisches_Nationalmuseum"]
    - [Nazi party rally grounds, 49.433, 11.113, ruins, 110, "The unfinished Congress Hall and its documentation centre.", "Nazi_Party_rally_grounds"]
    - [Albrecht Dürer's House, 49.457, 11.074, museum, 50, "The painter's half-timbered home and workshop.", "Albrecht_Dürer's_House"]
    - [St. Lorenz, 49.451, 11.0785, worship, 30, "Veit Stoss's carved Annunciation hangs in the choir."]
- name: Riga
  country: LV
  center: [56.949, 24.106]
  food: "Grey peas with bacon, smoked fish and rye bread."
  tip: "Buy a ticket before boarding a tram; the beach at Jūrmala is half an hour by train."
  sights:
    - [House of the Blackheads, 56.947, 24.107, palace, 50, "The rebuilt hall of the unmarried merchants."]
    - [Riga Central Market, 56.944, 24.115, market, 60, "Five Zeppelin hangars of food.", "Riga_Central_Market"]
    - [Alberta Street, 56.959, 24.109, street, 50, "The richest row of Art Nouveau fronts."]
    - [St. Peter's Church, 56.9475, 24.109, viewpoint, 35, "A lift to the spire's gallery."]
    - [Riga Cathedral, 56.949, 24.1045, worship, 40, "A cloister and a famous organ.", "Riga_Cathedral"]
    - [Museum of the Occupation of Latvia, 56.947, 24.106, museum, 80, "The Soviet and Nazi years.", "Museum_of_the_Occupation_of_Latvia"]
    - [Freedom Monument, 56.9515, 24.1133, landmark, 25, "Beside the canal park.", "Freedom_Monument"]
- name: Sarajevo
  country: BA
  center: [43.859, 18.429]
  food: "Ćevapi, burek and Bosnian coffee."
  tip: "Carry marks in cash, and keep to paths in the hills."
  sights:
    - [Baščaršija, 43.8597, 18.431, neighbourhood, 80, "The Ottoman bazaar and its coppersmiths.", Baščaršija]
    - [Gazi Husrev-beg Mosque, 43.859, 18.429, worship, 30, "Built in 1531, and open between prayers.", "Gazi_Husrev-beg_Mosque"]
    - [Sarajevo Tunnel, 43.8197, 18.337, museum, 70, "The besieged city's way under the airport.", "Sarajevo_Tunnel"]
    - [Latin Bridge, 43.8576, 18.429, landmark, 20, "Where Franz Ferdinand was shot.", "Latin_Bridge"]
    - [Vijećnica, 43.859, 18.4335, palace, 40, "The Moorish-style town hall, restored after the war.", Vijećnica]
    - [Trebević cable car, 43.856, 18.435, viewpoint, 110, "Up to the painted Olympic bobsleigh track."]
- name: Sofia
  country: BG
  center: [42.697, 23.322]
  food: "Shopska salad, banitsa and grills."
  tip: "The metro runs from the airport to the Roman ruins at Serdika."
  sights:
    - [Alexander Nevsky Cathedral, 42.6958, 23.333, worship, 50, "Gold domes, with icons in the crypt."]
    - [Boyana Church, 42.6446, 23.266, worship, 50, "Frescoes of 1259, seen in short turns.", "Boyana_Church"]
    - [Serdica ruins, 42.698, 23.322, ruins, 40, "Roman streets beside the mosque and the old baths."]
    - [Church of Saint George, 42.697, 23.323, worship, 20, "A fourth-century brick rotunda in a courtyard."]
    - [National Archaeological Museum, 42.6963, 23.3245, museum, 70, "Thracian gold in a former mosque."]
    - [Vitosha Boulevard, 42.692, 23.32, street, 40, "Cafés, with the mountain at the end.", "Vitosha_Boulevard"]
- name: Tromsø
  country: "NO"
  center: [69.649, 18.956]
  food: "Cod, king crab and reindeer."
  tip: "Northern lights need dark skies, from September to March."
  sights:
    - [Fjellheisen, 69.641, 18.986, viewpoint, 100, "A cable car to a ledge above the island.", Fjellheisen]
    - [Arctic Cathedral, 69.648, 18.987, worship, 30, "White concrete triangles and a wall of glass.", "Arctic_Cathedral"]
    - [Polar Museum, 69.652, 18.963, museum, 70, "Trappers, Nansen and Amundsen."]
    - [Polaria, 69.6437, 18.95, aquarium, 70, "Arctic seals and fish.", Polaria]
    - [Storgata, 69.649, 18.956, street, 35, "The main street and its wooden cathedral."]
- name: Vilnius
  country: LT
  center: [54.682, 25.287]
  food: "Potato cepelinai and cold pink beetroot soup."
  tip: "The old town is large and cobbled, but all of it can be walked."
  sights:
    - [Gediminas' Tower, 54.6867, 25.2907, viewpoint, 50, "The last tower of the upper castle.", "Gediminas'_Tower"]
    - [Vilnius Cathedral, 54.6858, 25.2877, worship, 40, "A white portico and a free-standing belfry.", "Vilnius_Cathedral"]
    - [Vilnius University, 54.6825, 25.287, landmark, 50, "Thirteen courtyards and a frescoed hall.", "Vilnius_University"]
    - [Užupis, 54.6805, 25.296, neighbourhood, 50, "An artists' republic with its constitution on a wall.", Užupis]
    - [Museum of Occupations and Freedom Fights, 54.688, 25.2706, museum, 80, "The KGB's cells, as they were left.", "Museum_of_Occupations_and_Freedom_Fights"]
    - [Church of St. Anne, 54.683, 25.293, worship, 20, "Flamboyant Gothic in brick."]
    - [Gate of Dawn, 54.6743, 25.2895, landmark, 20, "A pilgrims' chapel over the last city gate.", "Gate_of_Dawn"]
- name: Wrocław
  country: PL
  center: [51.110, 17.032]
  food: "Pierogi, Silesian dumplings and cellar breweries."
  tip: "Hundreds of bronze dwarfs hide at ankle height."
  sights:
    - [Market Square, 51.11, 17.031, square, 50, "Coloured gables around a Gothic town hall."]
    - [Ostrów Tumski, 51.1145, 17.046, neighbourhood, 70, "The cathedral quarter, with gas lamps lit by hand."]
    - [Racławice Panorama, 51.11, 17.0444, gallery, 45, "A battle painted in the round.", "Racławice_Panorama"]
    - [Centennial Hall, 51.107, 17.077, landmark, 70, "A concrete dome of 1913, by a Japanese garden."]
    - [University of Wrocław, 51.114, 17.034, museum, 45, "A baroque hall and the Mathematical Tower.", "University_of_Wrocław"]
    - [Wrocław Zoo, 51.104, 17.074, zoo, 170, "Known for its African aquarium.", "Wrocław_Zoo"]
- name: Zagreb
  country: HR
  center: [45.813, 15.977]
  food: "Baked štrukli, and terraces along Tkalčićeva."
  tip: "The cannon on Lotrščak tower fires at noon."
  sights:
    - [St. Mark's Square, 45.816, 15.9737, square, 45, "A tiled church roof in the Upper Town."]
    - [Dolac Market, 45.8143, 15.977, market, 35, "Red parasols above the main square, in the morning."]
    - [Museum of Broken Relationships, 45.815, 15.9735, museum, 60, "Keepsakes of ended love, each with its story.", "Museum_of_Broken_Relationships"]
    - [Lotrščak Tower, 45.8146, 15.9732, viewpoint, 25, "At the top of a very short funicular."]
    - [Zagreb Cathedral, 45.8145, 15.98, landmark, 20, "Twin spires, under repair since the earthquake of 2020."]
    - [Zrinjevac, 45.81, 15.978, park, 30, "Plane trees and a bandstand."]
    - [Mirogoj, 45.835, 15.986, garden, 60, "A cemetery of domed arcades."]
- name: Hallstatt
  country: AT
  center: [47.562, 13.649]
  food: "Char and whitefish from the lake."
  tip: "The station is across the lake, and a boat meets the trains. Check that the funicular and cable car are running."
  sights:
    - [Hallstatt Market Square, 47.5622, 13.649, square, 45, "Painted houses between cliff and lake.", "Hallstatt"]
    - [Hallstatt Salt Mine and Skywalk, 47.5558, 13.6455, museum, 190, "A funicular to the oldest salt mine known."]
    - [Hallstatt Charnel House, 47.5635, 13.6487, worship, 30, "Painted skulls beside the parish church."]
    - [Gosaumühlstrasse Viewpoint, 47.5646, 13.65, viewpoint, 20, "The postcard view of the spire."]
    - [Hallstatt Museum, 47.561, 13.6485, museum, 55, "Finds that named an age of prehistory.", "Hallstatt Museum"]
    - [Dachstein Krippenstein, 47.548, 13.7055, nature, 240, "Cable cars to an ice cave and the Five Fingers platform."]
- name: Bled
  country: SI
  center: [46.369, 14.114]
  food: "Cream cake and lake trout."
  tip: "Buses from Ljubljana stop by the lake; the main-line station is four kilometres away."
  sights:
    - [Lake Bled, 46.3665, 14.108, nature, 110, "A level path of six kilometres goes all the way round.", "Lake Bled"]
    - [Bled Castle, 46.3697, 14.1006, castle, 80, "On a cliff above the water.", "Bled Castle"]
    - [Bled Island, 46.3595, 14.0975, landmark, 90, "Rowed boats leave Mlino for the church and its 99 steps."]
    - [Vintgar Gorge, 46.3935, 14.0855, nature, 150, "Boardwalks over a green river; closed in winter.", "Vintgar Gorge", { months: [4, 5, 6, 7, 8, 9, 10] }]
    - [Ojstrica, 46.3605, 14.0815, viewpoint, 60, "A short, steep climb to the best view."]
    - [Lake Bohinj, 46.278, 13.887, nature, 170, "Larger and wilder, under Triglav.", "Lake Bohinj"]
- name: Zermatt
  country: CH
  center: [46.02, 7.749]
  getAround: transit
  food: "Raclette and air-dried beef."
  tip: "Mountain tickets are dear, so look at the summit webcams first."
  sights:
    - [Gornergrat Railway, 46.0238, 7.749, viewpoint, 200, "A rack railway to a ridge facing the Matterhorn.", "Gornergrat Railway"]
    - [Matterhorn Glacier Paradise, 46.0145, 7.7425, viewpoint, 210, "Cable cars to 3,883 metres.", "Klein Matterhorn"]
    - [Matterhorn Museum, 46.0196, 7.7462, museum, 55, "The broken rope of the first ascent.", "Matterhorn Museum"]
    - [Sunnegga, 46.0225, 7.7525, nature, 150, "A funicular to the start of the lake walks."]
    - [Hinterdorf, 46.0205, 7.748, neighbourhood, 30, "Larch barns on stone stilts."]
    - [Gorner Gorge, 46.008, 7.739, nature, 60, "Walkways over a glacier stream.", "Gorner Gorge", { months: [6, 7, 8, 9, 10] }]
- name: Montreux
  country: CH
  center: [46.433, 6.911]
  getAround: transit
  food: "Lake perch with Chasselas."
  tip: "Hotels give a card for free local buses."
  sights:
    - [Chillon Castle, 46.4142, 6.9275, castle, 110, "The counts of Savoy's island fortress.", "Chillon Castle"]
    - [Montreux Lakeside Promenade, 46.432, 6.909, park, 60, "Flower beds, and the statue of Freddie Mercury."]
    - [Rochers de Naye Railway, 46.436, 6.9105, viewpoint, 200, "A rack railway to 2,000 metres.", "Rochers de Naye"]
    - [Lavaux Vineyards, 46.473, 6.797, nature, 120, "Terraces above Saint-Saphorin.", "Lavaux"]
    - [Chaplin's World, 46.4753, 6.8513, museum, 130, "His home and a studio of film sets.", "Manoir de Ban"]
- name: Graz
  country: AT
  center: [47.071, 15.439]
  food: "Fried chicken, and salad with pumpkin-seed oil."
  tip: "A lift, a funicular and 260 steps all lead up the Schlossberg."
  sights:
    - [Schlossberg, 47.0745, 15.4372, viewpoint, 85, "The clock tower above the red roofs.", "Schlossberg (Graz)"]
    - [Styrian Armoury, 47.0697, 15.44, museum, 55, "Four floors of armour, stored as it was.", "Styrian Armoury"]
    - [Eggenberg Palace, 47.0739, 15.3913, palace, 110, "Painted state rooms, and peacocks.", "Eggenberg Palace"]
    - [Kunsthaus Graz, 47.0714, 15.434, gallery, 65, "New art in a blue bubble.", "Kunsthaus Graz"]
    - [Hauptplatz, 47.071, 15.4382, square, 30, "Stuccoed houses and the town hall."]
    - [Graz Cathedral, 47.0719, 15.4422, worship, 35, "Beside an emperor's mausoleum.", "Graz Cathedral"]
- name: Český Krumlov
  country: CZ
  center: [48.811, 14.315]
  food: "Roast pork, dumplings and the town's own beer."
  tip: "The castle's rooms close from November to March; its courtyards stay open."
  sights:
    - [Český Krumlov Castle, 48.8127, 14.3152, castle, 130, "A painted tower and a Baroque theatre.", "Český Krumlov Castle"]
    - [Svornosti Square, 48.8107, 14.315, square, 40, "The heart of the town in the river's bend."]
    - [Castle Garden, 48.811, 14.307, garden, 45, "Parterres beyond the Cloak Bridge.", null, { months: [4, 5, 6, 7, 8, 9, 10] }]
    - [Egon Schiele Art Centrum, 48.8108, 14.3132, gallery, 55, "In a former brewery.", "Egon Schiele Art Centrum"]
    - [Museum Fotoatelier Seidel, 48.8078, 14.3138, museum, 50, "A photographer's studio of 1905."]
    - [Seminary Garden, 48.8108, 14.3175, viewpoint, 20, "The castle across the roofs."]
- name: Rothenburg ob der Tauber
  country: DE
  center: [49.377, 10.179]
  food: "Franconian sausages and Schneeballen."
  tip: "The night watchman's walk leaves the market square at eight in the season."
  sights:
    - [Plönlein, 49.3745, 10.1802, street, 25, "The forked lane on every postcard."]
    - [Rothenburg Town Walls, 49.3773, 10.185, landmark, 70, "A roofed walk along the ramparts."]
    - [Town Hall Tower, 49.3772, 10.1788, viewpoint, 40, "A narrow climb above the market square."]
    - [Medieval Crime Museum, 49.3756, 10.1793, museum, 70, "Law and punishment over a thousand years."]
    - [St. James's Church, 49.378, 10.1778, worship, 30, "Riemenschneider's Holy Blood altar.", "St. James's Church, Rothenburg ob der Tauber"]
    - [Burggarten, 49.3765, 10.1735, park, 35, "A view over the Tauber valley."]
- name: Füssen
  country: DE
  center: [47.569, 10.7]
  food: "Cheese spätzle and Allgäu beer."
  tip: "Both royal castles have timed tickets that sell out; the walk up takes 40 minutes."
  sights:
    - [Neuschwanstein Castle, 47.5576, 10.7498, castle, 150, "Ludwig II's dream of the Middle Ages.", "Neuschwanstein Castle"]
    - [Hohenschwangau Castle, 47.5556, 10.7361, castle, 70, "His childhood summer home.", "Hohenschwangau Castle"]
    - [Marienbrücke, 47.555, 10.7494, viewpoint, 30, "The bridge with the view; shut when icy."]
    - [Alpsee, 47.553, 10.735, nature, 60, "A clear lake below the castles.", "Alpsee"]
    - [Füssen Old Town, 47.5672, 10.699, neighbourhood, 65, "Painted gables under the High Castle."]
    - [Lech Falls, 47.5615, 10.694, nature, 25, "Steps of green water at a gorge."]
- name: Bamberg
  country: DE
  center: [49.892, 10.887]
  food: "Smoked beer and stuffed onions."
  tip: "Beer cellars on the hills open in fine weather."
  sights:
    - [Old Town Hall, 49.8917, 10.8869, landmark, 30, "Frescoed, on an island in the Regnitz."]
    - [Bamberg Cathedral, 49.8908, 10.8825, worship, 45, "The Bamberg Horseman and an emperor's tomb.", "Bamberg Cathedral"]
    - [New Residence, 49.892, 10.882, palace, 75, "State rooms and a rose garden."]
    - [Little Venice, 49.8935, 10.8855, viewpoint, 25, "Fishermen's houses on the river."]
    - [Altenburg, 49.8806, 10.869, castle, 60, "On the highest of the seven hills.", "Altenburg (Bamberg)"]
- name: Freiburg
  country: DE
  center: [47.996, 7.852]
  food: "Black Forest ham and cake, with Baden wine."
  tip: "The minster market runs every morning but Sunday."
  sights:
    - [Freiburg Minster, 47.9956, 7.853, worship, 60, "An openwork spire, and medieval glass.", "Freiburg Minster"]
    - [Schlossberg, 47.9945, 7.859, viewpoint, 70, "Paths and a tower above the town.", "Schlossberg (Freiburg)"]
    - [Augustiner Museum, 47.9939, 7.8525, gallery, 75, "The minster's original sculptures.", "Augustiner Museum"]
    - [Gerberau, 47.9932, 7.851, neighbourhood, 45, "Streams and craftsmen's houses between two gates."]
    - [Schauinsland Cable Car, 47.935, 7.865, nature, 170, "A long ride to a Black Forest summit.", "Schauinslandbahn"]
- name: Aarhus
  country: DK
  center: [56.157, 10.21]
  food: "Smørrebrød and the street food hall."
  tip: "Museums are free for those under 18."
  sights:
    - [ARoS, 56.1539, 10.1997, gallery, 120, "A rainbow walkway on the roof.", "ARoS Aarhus Kunstmuseum"]
    - [Den Gamle By, 56.1588, 10.1917, museum, 160, "A town of rebuilt houses, up to the 1970s.", "The Old Town, Aarhus"]
    - [Moesgaard Museum, 56.0886, 10.2235, museum, 150, "The Grauballe bog body, under a grass roof.", "Moesgaard Museum"]
    - [Latin Quarter, 56.1585, 10.2105, neighbourhood, 50, "The oldest lanes.", "Latin Quarter, Aarhus"]
    - [Aarhus Cathedral, 56.1569, 10.2106, worship, 30, "Denmark's longest church.", "Aarhus Cathedral"]
- name: Stavanger
  country: "NO"
  center: [58.97, 5.733]
  food: "Prawns and fish soup by the harbour."
  tip: "The Pulpit Rock walk takes four hours, and needs a guide in winter."
  sights:
    - [Old Stavanger, 58.972, 5.726, neighbourhood, 55, "White wooden houses on cobbled lanes.", "Gamle Stavanger"]
    - [Pulpit Rock Trail, 58.9915, 6.1375, nature, 270, "To a ledge 600 metres above the Lysefjord.", "Preikestolen", { months: [5, 6, 7, 8, 9, 10] }]
    - [Norwegian Petroleum Museum, 58.9735, 5.7347, museum, 95, "How the North Sea changed the country.", "Norwegian Petroleum Museum"]
    - [Stavanger Cathedral, 58.9697, 5.733, worship, 30, "Norway's oldest.", "Stavanger Cathedral"]
    - [Øvre Holmegate, 58.9722, 5.7335, street, 30, "A street painted in every colour."]
    - [Swords in Rock, 58.9414, 5.672, landmark, 30, "Three bronze swords by a fjord.", "Sverd i fjell"]
- name: Brașov
  country: RO
  center: [45.643, 25.589]
  food: "Sarmale, and bean soup in a loaf."
  tip: "Bears come down to the forest paths at dusk."
  sights:
    - [Council Square, 45.6423, 25.589, square, 40, "The Saxon town's market place."]
    - [Black Church, 45.641, 25.588, worship, 45, "Gothic, hung with Ottoman carpets.", "Biserica Neagră"]
    - [Bran Castle, 45.515, 25.3672, castle, 100, "A border fortress sold as Dracula's.", "Bran Castle"]
    - [Tâmpa, 45.639, 25.5935, viewpoint, 80, "A cable car to the sign on the hill.", "Tâmpa"]
    - [Șchei, 45.636, 25.5775, neighbourhood, 60, "The old Romanian quarter and its first school.", "Șcheii Brașovului"]
    - [White Tower, 45.643, 25.5865, viewpoint, 30, "A bastion over the walls."]
- name: Sibiu
  country: RO
  center: [45.797, 24.152]
  food: "Sheep's cheese with polenta, and Sibiu salami."
  tip: "Museums close on Mondays, and some on Tuesdays too."
  sights:
    - [Piața Mare, 45.7965, 24.1518, square, 35, "Roofs with windows like eyes."]
    - [Brukenthal National Museum, 45.7967, 24.1505, gallery, 85, "A governor's palace and his paintings.", "Brukenthal National Museum"]
    - [ASTRA Museum, 45.755, 24.116, museum, 170, "Windmills and farmhouses in a forest.", "ASTRA National Museum Complex"]
    - [Bridge of Lies, 45.7983, 24.1508, landmark, 25, "Cast iron, between the upper and lower towns.", "Bridge of Lies"]
    - [Sibiu Lutheran Cathedral, 45.7978, 24.1497, worship, 40, "A tower with four turrets to climb.", "Sibiu Lutheran Cathedral"]
- name: Plovdiv
  country: BG
  center: [42.147, 24.749]
  food: "Shopska salad and Mavrud wine."
  tip: "The old town's cobbles are steep and uneven."
  sights:
    - [Roman Theatre of Philippopolis, 42.1468, 24.751, ruins, 45, "Marble seats facing the Rhodopes.", "Roman theatre of Philippopolis"]
    - [Plovdiv Old Town, 42.1495, 24.7525, neighbourhood, 90, "Merchants' painted mansions."]
    - [Kapana, 42.1497, 24.748, neighbourhood, 55, "Craft lanes turned to bars and studios."]
    - [Bishop's Basilica, 42.144, 24.753, museum, 65, "Two layers of mosaic floors."]
    - [Nebet Tepe, 42.1513, 24.752, viewpoint, 30, "Thracian walls on the hilltop.", "Nebet Tepe"]
- name: Mostar
  country: BA
  center: [43.339, 17.814]
  food: "Ćevapi and Bosnian coffee."
  tip: "The bridge's stone is slippery, and day trippers leave by five."
  sights:
    - [Stari Most, 43.3373, 17.815, landmark, 40, "The Ottoman bridge, rebuilt in 2004.", "Stari Most"]
    - [Kujundžiluk, 43.338, 17.8157, market, 45, "The coppersmiths' bazaar."]
    - [Koski Mehmed Pasha Mosque, 43.3393, 17.8146, worship, 35, "Its minaret has the view of the bridge."]
    - [Blagaj Tekke, 43.257, 17.903, worship, 80, "A dervish house where a river leaves a cliff.", "Vrelo Bune"]
    - [Museum of War and Genocide Victims, 43.3405, 17.8155, museum, 55, "Belongings and testimony from the 1990s."]
- name: Piran
  country: SI
  center: [45.528, 13.568]
  food: "Sea bass baked in local salt."
  tip: "Visitors park outside the town and take the free shuttle."
  sights:
    - [Tartini Square, 45.5286, 13.5684, square, 35, "An oval of marble where the harbour was.", "Tartini Square"]
    - [Walls of Piran, 45.528, 13.572, viewpoint, 40, "The whole peninsula from above.", "Walls of Piran"]
    - [St. George's Church, 45.5296, 13.5682, worship, 35, "A bell tower copied from Venice.", "St. George's Parish Church (Piran)"]
    - [Punta, 45.5303, 13.5632, street, 40, "A sea promenade to the lighthouse."]
    - [Sečovlje Salt Pans, 45.491, 13.607, nature, 100, "Salt is still raked by hand.", "Sečovlje Saltworks"]
- name: Veliko Tarnovo
  country: BG
  center: [43.081, 25.629]
  food: "Clay-pot stews on terraces above the Yantra."
  tip: "The town is built on steep hills, and the main-line station is at Gorna Oryahovitsa."
  sights:
    - [Tsarevets, 43.0835, 25.6525, castle, 120, "The citadel of the medieval tsars.", "Tsarevets (fortress)"]
    - [Samovodska Charshia, 43.0845, 25.6365, street, 50, "Potters and coppersmiths in the old market street."]
    - [Gurko Street, 43.082, 25.637, street, 35, "Timbered houses over the gorge."]
    - [Monument to the Asen Dynasty, 43.0812, 25.6355, viewpoint, 30, "Four horsemen, facing the whole town."]
    - [Holy Forty Martyrs Church, 43.085, 25.65, worship, 30, "Royal tombs and inscribed columns.", "Holy Forty Martyrs Church, Veliko Tarnovo"]
