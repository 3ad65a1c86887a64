# A sight is [name, latitude, longitude, kind, minutes, note, English Wikipedia title if known, { hours, months } if limited].
- name: Cappadocia
  country: TR
  center: [38.6431, 34.8289]
  stay: Göreme
  food: "Stew cracked out of a sealed clay pot, and tiny manti dumplings."
  tip: "Balloons fly at dawn and are often cancelled for wind, so book your first morning."
  sights:
    - [Göreme Open-Air Museum, 38.64, 34.8453, ruins, 120, "Rock-cut churches; the Dark Church has the brightest frescoes."]
    - [Uçhisar Castle, 38.6303, 34.8053, castle, 60, "A hollowed crag, the highest point around.", "Uçhisar"]
    - [Paşabağ, 38.6775, 34.854, nature, 55, "Fairy chimneys with two and three caps."]
    - [Kaymaklı Underground City, 38.46, 34.7525, ruins, 80, "Low tunnels link four open levels of stables and stores.", "Kaymakli Underground City"]
    - [Red Valley, 38.653, 34.863, nature, 120, "Paths through pink folds of rock, best late in the day."]
    - [Zelve, 38.669, 34.8645, ruins, 85, "Three valleys of cave homes, lived in until the 1950s."]
    - [Love Valley, 38.66, 34.82, viewpoint, 40, "The tallest pillars, seen from the rim."]
    - [Avanos, 38.719, 34.847, neighbourhood, 70, "Potters work the red clay of its river.", "Avanos"]
- name: Interlaken
  country: CH
  center: [46.685, 7.858]
  getAround: transit
  food: "Rösti, fondue and lake perch."
  tip: "The Jungfraujoch takes a whole day and costs a lot, so look at its webcam before buying."
  sights:
    - [Harder Kulm, 46.6975, 7.8517, viewpoint, 100, "A funicular to a platform over both lakes.", "Harderkulm"]
    - [Lauterbrunnen, 46.5935, 7.908, nature, 100, "A village between cliffs, under the Staubbach fall.", "Lauterbrunnen"]
    - [Mürren, 46.5594, 7.8922, viewpoint, 170, "A car-free ledge facing the Eiger, reached by cable car.", "Mürren"]
    - [Grindelwald First, 46.625, 8.0418, nature, 240, "A gondola to a cliff walk and the path to Bachalpsee.", "First (Grindelwald)"]
    - [Höhematte, 46.6862, 7.859, park, 30, "Paragliders land on this meadow with the Jungfrau behind."]
    - [Unterseen, 46.687, 7.8495, neighbourhood, 45, "The old timber town across the Aare.", "Unterseen"]
    - [Iseltwald, 46.711, 7.964, neighbourhood, 80, "A fishing village on turquoise Lake Brienz.", "Iseltwald"]
- name: Como
  country: IT
  center: [45.811, 9.084]
  getAround: transit
  food: "Perch with risotto, and polenta with dried lake fish."
  tip: "Fast boats up the lake sell out, so buy the ticket early in the day."
  sights:
    - [Como Cathedral, 45.8117, 9.0836, worship, 45, "A Gothic front with both Plinys beside the door.", "Como Cathedral"]
    - [Bellagio, 45.9872, 9.2613, neighbourhood, 200, "Stepped lanes and villa gardens where the lake divides.", "Bellagio, Lombardy"]
    - [Brunate Funicular, 45.8177, 9.0828, viewpoint, 110, "Seven minutes up to a view as far as the Alps.", "Como–Brunate funicular"]
    - [Villa Olmo, 45.818, 9.066, park, 50, "Lawns at the end of the lakeside walk.", "Villa Olmo"]
    - [Tempio Voltiano, 45.8148, 9.0752, landmark, 25, "A temple to the inventor of the battery.", "Tempio Voltiano"]
    - [Sant'Abbondio, 45.8025, 9.0806, worship, 30, "A Romanesque basilica with a frescoed apse.", "Basilica of Sant'Abbondio"]
- name: Rovaniemi
  country: FI
  center: [66.502, 25.73]
  food: "Sautéed reindeer, salmon soup and cloudberries."
  tip: "The northern lights show on clear nights from September to March; the shore behind Arktikum is dark enough."
  sights:
    - [Santa Claus Village, 66.5436, 25.8472, amusement, 200, "Cross the Arctic Circle, meet reindeer and post a card.", "Santa Claus Village"]
    - [Arktikum, 66.5081, 25.7258, museum, 120, "Sámi life and Arctic science under a long glass roof."]
    - [Ounasvaara, 66.503, 25.795, nature, 110, "Forest trails to a lookout tower.", "Ounasvaara"]
    - [Korundi, 66.5015, 25.7165, gallery, 60, "Northern art in a brick bus depot."]
    - [Rovaniemi Church, 66.4947, 25.7289, worship, 25, "Its altar fresco sets the gospel in Lapland.", "Rovaniemi Church"]
- name: Banff
  country: CA
  center: [51.177, -115.571]
  food: "Alberta beef, bison and trout."
  tip: "Lake Louise and Moraine Lake take a day, by a shuttle that has to be booked."
  sights:
    - [Banff Gondola, 51.1482, -115.5556, viewpoint, 150, "A ridge boardwalk on Sulphur Mountain.", "Sulphur Mountain (Alberta)"]
    - [Johnston Canyon, 51.2454, -115.8399, nature, 160, "Catwalks above the creek lead to two waterfalls."]
    - [Lake Minnewanka, 51.248, -115.499, nature, 110, "A long glacial lake, with bighorn sheep on the road.", "Lake Minnewanka"]
    - [Bow Falls, 51.1666, -115.5605, viewpoint, 35, "Broad rapids below the castle-like hotel.", "Bow Falls"]
    - [Banff Upper Hot Springs, 51.1508, -115.5608, landmark, 70, "An outdoor pool that faces Mount Rundle.", "Banff Upper Hot Springs"]
    - [Cave and Basin, 51.169, -115.591, museum, 60, "The spring where Canada's national parks began.", "Cave and Basin National Historic Site"]
    - [Vermilion Lakes, 51.18, -115.605, viewpoint, 45, "Still marshes that mirror the peaks.", "Vermilion Lakes"]
- name: Grand Canyon
  country: US
  center: [36.0616, -112.1078]
  stay: the South Rim village
  food: "Navajo tacos and chilli in the lodges' dining rooms."
  tip: "Climbing out takes twice as long as going down; never try the river and back in a day."
  sights:
    - [Mather Point, 36.0617, -112.1077, viewpoint, 45, "The first look for most, a short walk from the visitor center."]
    - [Bright Angel Trail, 36.0573, -112.1436, nature, 160, "Go down as far as the first resthouse, and carry water.", "Bright Angel Trail"]
    - [Hopi Point, 36.0745, -112.155, viewpoint, 50, "A wide view west, reached by the free shuttle for most of the year."]
    - [Yavapai Geology Museum, 36.066, -112.1176, museum, 45, "Its windows name each layer of rock."]
    - [South Kaibab Trail, 36.053, -112.0837, nature, 150, "An open path down to Cedar Ridge, with no water on it.", "South Kaibab Trail"]
    - [Hermits Rest, 36.062, -112.211, landmark, 40, "A stone shelter of 1914 at the end of the rim road.", "Hermit's Rest"]
    - [Grandview Point, 35.9984, -111.9877, viewpoint, 35, "A high, quiet lookout on the road east."]
- name: Yosemite National Park
  country: US
  center: [37.7456, -119.5936]
  stay: Yosemite Valley
  food: "Grills and pizza at the lodges; buy a picnic for the trail."
  tip: "Keep food in the bear lockers and out of the car, and park once, as the valley shuttle is free."
  sights:
    - [Lower Yosemite Fall, 37.75, -119.5958, nature, 60, "An easy loop to the foot; it can be dry by late summer.", "Yosemite Falls"]
    - [Tunnel View, 37.7156, -119.677, viewpoint, 25, "El Capitan, Half Dome and Bridalveil in one frame.", "Tunnel View"]
    - [Mist Trail, 37.7327, -119.5578, nature, 200, "Wet granite steps to the top of Vernal Fall; part closes in winter.", "Mist Trail"]
    - [El Capitan Meadow, 37.724, -119.635, viewpoint, 35, "Bring binoculars to find the climbers.", "El Capitan"]
    - [Bridalveil Fall, 37.7168, -119.6465, nature, 35, "A short path into the spray.", "Bridalveil Fall"]
    - [Mirror Lake, 37.7485, -119.549, nature, 90, "A spring pool right under Half Dome.", "Mirror Lake (California)"]
    - [The Ahwahnee, 37.7463, -119.5743, landmark, 30, "A stone and timber hotel of 1927 with a great lounge.", "Ahwahnee Hotel"]
- name: Rotorua
  country: NZ
  center: [-38.137, 176.251]
  food: "Hāngī, cooked in the ground or over steam."
  tip: "Stay on the paths in thermal areas, and take off silver, which the air blackens."
  sights:
    - [Te Puia, -38.164, 176.25, nature, 140, "The Pōhutu geyser, kiwi and a school of Māori carving.", "Pōhutu Geyser"]
    - [Redwoods Forest, -38.1565, 176.273, park, 100, "Swing bridges hang between Californian giants."]
    - [Waimangu Volcanic Valley, -38.2845, 176.386, nature, 170, "Walk downhill past steaming lakes made in 1886.", "Waimangu Volcanic Rift Valley"]
    - [Polynesian Spa, -38.138, 176.258, landmark, 100, "Hot mineral pools at the lake's edge.", "Polynesian Spa"]
    - [Government Gardens, -38.1355, 176.257, park, 40, "Croquet lawns before a half-timbered bath house.", "Government Gardens"]
    - [Kuirau Park, -38.133, 176.244, park, 40, "Mud pools and foot baths in the middle of town."]
    - [Ōhinemutu, -38.128, 176.248, neighbourhood, 40, "A lakeside Māori village with a carved church.", "Ohinemutu"]
- name: Victoria Falls
  country: ZW
  center: [-17.9265, 25.838]
  food: "Sadza with relish, and Zambezi bream."
  tip: "The spray is heaviest from March to June, when everything that you carry gets wet."
  sights:
    - [Victoria Falls rainforest walk, -17.9245, 25.85, nature, 160, "Sixteen lookouts face the falls across the gorge.", "Victoria Falls"]
    - [Victoria Falls Bridge, -17.9283, 25.857, landmark, 60, "Take your passport to walk out over the Zambezi.", "Victoria Falls Bridge"]
    - [Zambezi National Park, -17.897, 25.812, nature, 200, "Elephants and buffalo come to the river; go with a guide.", "Zambezi National Park"]
    - [Victoria Falls Hotel, -17.9297, 25.8417, landmark, 60, "Tea on an Edwardian terrace in line with the bridge.", "Victoria Falls Hotel"]
    - [The Big Tree, -17.9125, 25.841, landmark, 20, "An ancient baobab; come by car, as elephants pass here."]
- name: Guilin
  country: CN
  center: [25.278, 110.295]
  food: "Rice noodles with pickled beans, and beer fish."
  tip: "The Li River boat to Yangshuo takes a day with the ride back, and needs your passport to book."
  sights:
    - [Elephant Trunk Hill, 25.27, 110.2915, park, 70, "A rock arch that seems to drink from the river.", "Elephant Trunk Hill"]
    - [Reed Flute Cave, 25.3065, 110.268, nature, 75, "Limestone halls under coloured lights.", "Reed Flute Cave"]
    - [Sun and Moon Pagodas, 25.2738, 110.2905, landmark, 40, "Twin towers in a lake, joined under the water."]
    - [Jingjiang Princes' Palace, 25.2845, 110.2945, palace, 100, "Ming walls around Solitary Beauty Peak.", "Jingjiang Princes' Palace"]
    - [Seven Star Park, 25.2745, 110.309, park, 120, "Peaks, caves and a roofed bridge on the east bank."]
    - [Fubo Hill, 25.287, 110.2995, viewpoint, 50, "Steep steps, with carved Buddhas in the cave below."]
