name: Nairobi
country: KE
center: [-1.2864, 36.8172]
timeZone: Africa/Nairobi
currency: KES
airports: [NBO, WIL]
getAround: taxi
base: { name: Westlands, at: [-1.266, 36.804] }
costs: { lunch: 1200, dinner: 2800, transitRide: 80, taxiKm: 90, room: 13000 }
meals: { lunch: "13:00", dinner: "19:30" }
sights:
  - { name: Nairobi National Park, wiki: Nairobi National Park, at: [-1.373, 36.859], area: Langata, kind: nature, minutes: 270, hours: "06:00-18:00", fee: 10400, indoor: false, kids: true, best: morning, note: "Rhinos, lions and giraffes against the skyline; you need a vehicle." }
  - { name: Sheldrick Elephant Orphanage, wiki: Sheldrick Wildlife Trust, at: [-1.377, 36.774], area: Langata, kind: zoo, minutes: 60, hours: "11:00-12:00", indoor: false, kids: true, note: "One hour of bottle feeding daily; book months ahead and pay park entry too." }
  - { name: Giraffe Centre, wiki: Giraffe Centre, at: [-1.3744, 36.7422], area: Karen, kind: zoo, minutes: 70, hours: "09:00-17:00", fee: 1500, indoor: false, kids: true, note: "Feed Rothschild's giraffes from a platform at head height." }
  - { name: Nairobi National Museum, wiki: Nairobi National Museum, at: [-1.274, 36.8145], area: Museum Hill, kind: museum, minutes: 120, hours: "08:30-17:30", indoor: true, kids: true, note: "Turkana Boy and other early human fossils, plus a hall of birds." }
  - { name: Karura Forest, wiki: Karura Forest, at: [-1.2403, 36.8236], area: Gigiri, kind: nature, minutes: 135, hours: "06:00-18:00", indoor: false, kids: true, best: morning, note: "Guarded trails to a waterfall and caves, with bicycles for hire." }
  - { name: Karen Blixen Museum, wiki: "Karen Blixen Museum, Kenya", at: [-1.3519, 36.7125], area: Karen, kind: museum, minutes: 60, hours: "08:30-17:30", indoor: true, kids: false, note: "The Out of Africa farmhouse below the Ngong Hills." }
  - { name: KICC Rooftop, wiki: Kenyatta International Convention Centre, at: [-1.2887, 36.8231], area: City Centre, kind: viewpoint, minutes: 45, hours: "09:00-17:00", indoor: false, kids: false, note: "A helipad view across the city; bring your passport." }
  - { name: Nairobi Railway Museum, wiki: Nairobi Railway Museum, at: [-1.2935, 36.8222], area: City Centre, kind: museum, minutes: 70, hours: "09:00-17:00", indoor: false, kids: true, note: "Steam engines and the carriage from which a lion took a policeman in 1900." }
  - { name: Nairobi Safari Walk, at: [-1.3365, 36.779], area: Langata, kind: zoo, minutes: 75, hours: "09:00-17:00", indoor: false, kids: true, note: "A raised boardwalk over animal enclosures by the park's main gate." }
  - { name: Nairobi Gallery, wiki: Nairobi Gallery, at: [-1.286, 36.818], area: City Centre, kind: gallery, minutes: 45, hours: "09:00-17:00", indoor: true, kids: false, note: "Joseph Murumbi's African art in a colonial office of 1913." }
  - { name: Oloolua Nature Trail, at: [-1.362, 36.713], area: Karen, kind: nature, minutes: 90, hours: "09:00-17:00", indoor: false, kids: true, note: "A forest loop to a waterfall, a cave and a papyrus swamp." }
  - { name: Nairobi Arboretum, wiki: Nairobi Arboretum, at: [-1.276, 36.803], area: Museum Hill, kind: garden, minutes: 60, hours: "07:00-18:00", indoor: false, kids: true, note: "Labelled trees, monkeys and weekend picnics." }
  - { name: City Market, at: [-1.283, 36.819], area: City Centre, kind: market, minutes: 35, hours: "08:00-17:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "Baskets, soapstone and flowers under a 1930s vault; bargain." }
  - { name: August 7th Memorial Park, at: [-1.289, 36.827], area: City Centre, kind: park, minutes: 30, hours: "09:00-17:00", indoor: false, kids: false, note: "A garden on the site of the 1998 embassy bombing." }
  - { name: Kenya National Archives, wiki: Kenya National Archives, at: [-1.285, 36.826], area: City Centre, kind: museum, minutes: 45, hours: "09:00-16:00", closed: [sat, sun], indoor: true, kids: false, note: "Crafts and independence-era photographs in a former bank." }
foodAreas:
  - { name: Westlands, at: [-1.265, 36.804], note: "Indian, Ethiopian and rooftop restaurants." }
  - { name: Karen, at: [-1.34, 36.715], note: "Garden cafés between the sights." }
  - { name: the City Centre, at: [-1.2845, 36.822], only: lunch, note: "Pilau, tilapia and ugali with office workers." }
  - { name: Gigiri, at: [-1.2295, 36.805], note: "Food courts and terraces near Karura Forest." }
  - { name: Langata, at: [-1.329, 36.801], note: "Nyama choma, meat grilled by the kilo." }
  - { name: Kilimani, at: [-1.292, 36.787], note: "Swahili and Ethiopian kitchens." }
dayTrips:
  - { name: Lake Naivasha, wiki: Lake Naivasha, at: [-0.77, 36.38], mode: car, travelMinutes: 120, minutes: 300, fare: 7000, closed: [], note: "Boat past hippos and walk among giraffes on Crescent Island." }
  - { name: Hell's Gate National Park, wiki: Hell's Gate National Park, at: [-0.89, 36.32], mode: car, travelMinutes: 135, minutes: 270, fare: 7500, fee: 6500, closed: [], note: "Cycle between zebras and red cliffs." }
  - { name: Limuru Tea Farms, wiki: Limuru, at: [-1.11, 36.67], mode: car, travelMinutes: 55, minutes: 210, fare: 3500, closed: [], note: "A booked walk and lunch among highland tea fields." }
tips:
  - "Apply for the electronic travel authorisation well before flying."
  - "Use app cars, and do not walk after dark."
  - "National parks and museums take no cash, so pay online or by card or M-Pesa."
  - "Group the Karen and Langata sights on one day to avoid crossing the city twice."
  - "Single-use plastic bags are banned, and plastic bottles are barred from parks."
  - "Do not photograph police, State House or other government buildings."
