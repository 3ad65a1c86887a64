name: Auckland
aliases: [Tāmaki Makaurau]
country: NZ
center: [-36.8485, 174.7633]
timeZone: Pacific/Auckland
currency: NZD
airports: [AKL]
getAround: transit
base: { name: City Centre, at: [-36.846, 174.766] }
costs: { lunch: 27, dinner: 58, transitRide: 3, taxiKm: 3.2, room: 240 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Auckland War Memorial Museum, wiki: Auckland War Memorial Museum, at: [-36.8604, 174.7778], area: Parnell and the Domain, kind: museum, minutes: 135, hours: "10:00-17:00", indoor: true, kids: true, note: "Māori and Pacific treasures and volcanoes; check which galleries are open." }
  - { name: Sky Tower, wiki: "Sky Tower (Auckland)", at: [-36.8485, 174.7622], area: City Centre, kind: viewpoint, minutes: 60, hours: "10:00-18:00", indoor: true, kids: true, best: sunset, note: "Glass floor panels and a view of both harbours." }
  - { name: "Maungawhau / Mount Eden", wiki: "Maungawhau / Mount Eden", at: [-36.8775, 174.7643], area: Mount Eden, kind: viewpoint, minutes: 65, hours: "07:00-19:00", fee: 0, indoor: false, kids: true, best: morning, note: "A boardwalk rings the sacred crater, which must not be entered." }
  - { name: Rangitoto Island, wiki: Rangitoto Island, at: [-36.787, 174.86], area: Hauraki Gulf, kind: nature, minutes: 270, indoor: false, kids: false, best: morning, ferry: true, note: "Climb through lava fields to the summit; bring water and note the last ferry." }
  - { name: Auckland Art Gallery, wiki: Auckland Art Gallery Toi o Tāmaki, at: [-36.8514, 174.7663], area: City Centre, kind: gallery, minutes: 90, hours: "10:00-17:00", indoor: true, kids: false, note: "Māori portraits by Goldie and Lindauer under kauri canopies." }
  - { name: Viaduct Harbour, wiki: Viaduct Harbour, at: [-36.8435, 174.7605], area: Waterfront, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: true, note: "Cross the lifting bridge past racing yachts to Wynyard Quarter." }
  - { name: Devonport, wiki: "Devonport, New Zealand", at: [-36.831, 174.7965], area: Devonport, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: true, note: "A 12-minute ferry to wooden villas and the path up Mount Victoria." }
  - { name: One Tree Hill, wiki: "Maungakiekie / One Tree Hill", at: [-36.9, 174.783], area: Mount Eden, kind: park, minutes: 90, hours: "07:00-19:00", fee: 0, indoor: false, kids: true, note: "Terraces of a great Māori fort above Cornwall Park's sheep." }
  - { name: New Zealand Maritime Museum, wiki: New Zealand Maritime Museum, at: [-36.8418, 174.7634], area: Waterfront, kind: museum, minutes: 85, hours: "10:00-17:00", indoor: true, kids: true, note: "From Polynesian voyaging canoes to America's Cup boats." }
  - { name: Domain Wintergardens, wiki: Domain Wintergardens, at: [-36.8603, 174.774], area: Parnell and the Domain, kind: garden, minutes: 35, hours: "09:00-16:30", fee: 0, indoor: true, kids: true, note: "Two glasshouses and a fernery in an old quarry." }
  - { name: North Head, wiki: "Maungauika / North Head", at: [-36.8275, 174.812], area: Devonport, kind: viewpoint, minutes: 60, hours: "07:00-20:00", fee: 0, indoor: false, kids: true, note: "Gun tunnels to explore with a torch, at the harbour mouth." }
  - { name: Auckland Zoo, wiki: Auckland Zoo, at: [-36.864, 174.7195], area: Western Springs, kind: zoo, minutes: 180, hours: "09:30-16:00", indoor: false, kids: true, note: "See kiwi in the night house, along with kea and tuatara." }
  - { name: Mission Bay, wiki: "Mission Bay, New Zealand", at: [-36.848, 174.8315], area: Eastern Bays, kind: beach, minutes: 75, fee: 0, indoor: false, kids: true, note: "A calm beach facing Rangitoto, best at high tide." }
  - { name: Kelly Tarlton's Aquarium, wiki: Kelly Tarlton's Sea Life Aquarium, at: [-36.846, 174.8172], area: Eastern Bays, kind: aquarium, minutes: 90, hours: "10:00-16:00", indoor: true, kids: true, note: "King penguins and shark tunnels in old sewage tanks." }
  - { name: Ponsonby Road, wiki: "Ponsonby, New Zealand", at: [-36.8555, 174.746], area: Ponsonby, kind: street, minutes: 60, fee: 0, indoor: false, kids: false, note: "New Zealand designers and cafés along a ridge of villas." }
  - { name: Wētā Workshop Unleashed, at: [-36.849, 174.762], area: City Centre, kind: museum, minutes: 90, hours: "10:00-18:00", indoor: true, kids: true, note: "A guided walk through film-effects sets and creatures." }
foodAreas:
  - { name: Britomart, at: [-36.8445, 174.769], note: "Restaurants in restored warehouses." }
  - { name: Ponsonby, at: [-36.856, 174.7465], note: "A food hall, brunch and wine bars." }
  - { name: Wynyard Quarter, at: [-36.841, 174.756], note: "The fish market and quayside tables." }
  - { name: Dominion Road, at: [-36.886, 174.748], note: "Hand-pulled noodles and dumplings." }
  - { name: Parnell, at: [-36.8555, 174.781], note: "Cafés near the museum." }
  - { name: Devonport, at: [-36.8305, 174.797], note: "Bakeries and fish and chips." }
  - { name: Mission Bay, at: [-36.8488, 174.831], note: "Ice cream and seafood across from the sand." }
dayTrips:
  - { name: Waiheke Island, wiki: Waiheke Island, at: [-36.785, 175.01], mode: ferry, travelMinutes: 40, minutes: 360, fare: 62, fee: 0, closed: [], note: "Vineyard lunches and beaches, linked by bus." }
  - { name: Hobbiton, wiki: Hobbiton Movie Set, at: [-37.8575, 175.68], mode: car, travelMinutes: 135, minutes: 180, fare: 80, fee: 130, closed: [], note: "A guided walk through the Shire set; book well ahead." }
  - { name: Piha, wiki: Piha, at: [-36.954, 174.468], mode: car, travelMinutes: 55, minutes: 240, fare: 30, fee: 0, closed: [], note: "Black sand and Lion Rock; swim only between the flags." }
  - { name: Tiritiri Matangi, wiki: Tiritiri Matangi Island, at: [-36.601, 174.89], mode: ferry, travelMinutes: 80, minutes: 270, fare: 100, fee: 0, closed: [mon, tue], note: "A predator-free island of takahē and kōkako; bring lunch." }
tips:
  - "Most visa-free visitors need an NZeTA and must pay the visitor levy before flying."
  - "Declare food and outdoor gear on arrival, and clean your boots."
  - "Tap a bank card on and off buses, trains and most inner-harbour ferries."
  - "Check the Safeswim site before swimming, especially after rain."
  - "Scrub your shoes at track stations to protect kauri trees."
  - "Prices include tax and tipping is not expected."
