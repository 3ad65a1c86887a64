name: Vancouver
country: CA
center: [49.2827, -123.1207]
timeZone: America/Vancouver
currency: CAD
airports: [YVR]
getAround: transit
base: { name: Downtown, at: [49.283, -123.121] }
costs: { lunch: 25, dinner: 55, transitRide: 3.35, taxiKm: 2.2, room: 300 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Stanley Park, wiki: Stanley Park, at: [49.3, -123.14], area: Stanley Park, kind: park, minutes: 165, fee: 0, indoor: false, kids: true, note: "Cycle the seawall anticlockwise past the totem poles and Siwash Rock." }
  - { name: Granville Island, wiki: Granville Island, at: [49.2715, -123.1345], area: False Creek, kind: market, minutes: 105, hours: "09:00-18:00", fee: 0, indoor: true, kids: true, note: "A food market and craft workshops, reached by tiny ferries." }
  - { name: Capilano Suspension Bridge, wiki: Capilano Suspension Bridge, at: [49.3429, -123.1149], area: North Shore, kind: nature, minutes: 135, hours: "10:00-17:00", indoor: false, kids: true, best: morning, note: "A swaying canyon bridge and treetop walks; a free shuttle leaves downtown." }
  - { name: Museum of Anthropology, wiki: Museum of Anthropology at UBC, at: [49.2695, -123.2595], area: Point Grey, kind: museum, minutes: 120, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Northwest Coast poles and Bill Reid's Raven in a glass hall." }
  - { name: Gastown, wiki: Gastown, at: [49.284, -123.108], area: Gastown and Chinatown, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "Brick-paved Water Street, its steam clock and Indigenous art shops." }
  - { name: Grouse Mountain, wiki: Grouse Mountain, at: [49.379, -123.083], area: North Shore, kind: viewpoint, minutes: 195, hours: "09:00-20:00", indoor: false, kids: true, note: "A cable car to ridge walks, two rescued grizzlies and winter snow." }
  - { name: Canada Place, wiki: Canada Place, at: [49.2888, -123.1111], area: Downtown, kind: landmark, minutes: 35, fee: 0, indoor: false, kids: true, note: "A sail-roofed pier for watching seaplanes against the mountains." }
  - { name: Vancouver Aquarium, wiki: Vancouver Aquarium, at: [49.3006, -123.1309], area: Stanley Park, kind: aquarium, minutes: 120, hours: "10:00-17:00", indoor: true, kids: true, note: "Rescued sea otters, sea lions and a jellyfish gallery." }
  - { name: English Bay Beach, at: [49.2863, -123.1435], area: West End, kind: beach, minutes: 50, fee: 0, indoor: false, kids: true, best: sunset, note: "Sit against a log for sunset behind the anchored freighters." }
  - { name: Dr. Sun Yat-Sen Classical Chinese Garden, wiki: Dr. Sun Yat-Sen Classical Chinese Garden, at: [49.2796, -123.1038], area: Gastown and Chinatown, kind: garden, minutes: 50, hours: "10:00-15:00", closed: [mon, tue], indoor: false, kids: false, note: "A Ming-style scholar's garden built by craftsmen from Suzhou." }
  - { name: VanDusen Botanical Garden, wiki: VanDusen Botanical Garden, at: [49.239, -123.131], area: Cambie, kind: garden, minutes: 105, hours: "10:00-14:00", indoor: false, kids: true, note: "A hedge maze, lakes and a laburnum walk that flowers in May." }
  - { name: Lynn Canyon Park, wiki: Lynn Canyon Park, at: [49.3435, -123.019], area: North Shore, kind: nature, minutes: 120, fee: 0, indoor: false, kids: true, note: "A free suspension bridge and forest pools; stay behind the fences." }
  - { name: Science World, wiki: "Science World (Vancouver)", at: [49.2734, -123.1038], area: False Creek, kind: museum, minutes: 135, hours: "10:00-17:00", indoor: true, kids: true, note: "Hands-on galleries in the Expo 86 dome." }
  - { name: Queen Elizabeth Park, wiki: "Queen Elizabeth Park, British Columbia", at: [49.2417, -123.1126], area: Cambie, kind: park, minutes: 70, fee: 0, indoor: false, kids: true, note: "Quarry gardens and a domed aviary on a hill above the city." }
  - { name: Kitsilano Beach, wiki: Kitsilano Beach, at: [49.2745, -123.154], area: Kitsilano, kind: beach, minutes: 75, fee: 0, indoor: false, kids: true, note: "Sand and volleyball courts facing the skyline and mountains." }
  - { name: Vancouver Art Gallery, wiki: Vancouver Art Gallery, at: [49.2829, -123.1205], area: Downtown, kind: gallery, minutes: 85, hours: "10:00-17:00", closed: [tue], indoor: true, kids: false, note: "Emily Carr's forests and changing shows in the old courthouse." }
foodAreas:
  - { name: Gastown, at: [49.2835, -123.106], note: "Seafood and cocktail bars in brick warehouses." }
  - { name: Granville Island, at: [49.2725, -123.135], only: lunch, note: "Chowder, smoked salmon and doughnuts." }
  - { name: the West End, at: [49.2905, -123.1345], note: "Ramen and izakayas on Robson and Denman." }
  - { name: Kitsilano, at: [49.2682, -123.156], note: "Sushi and brunch on West 4th Avenue." }
  - { name: Lower Lonsdale, at: [49.3105, -123.08], note: "Quayside stalls and breweries by the SeaBus." }
  - { name: Main Street, at: [49.25, -123.101], note: "Vegetarian kitchens and small taprooms." }
dayTrips:
  - { name: Whistler, wiki: "Whistler, British Columbia", at: [50.115, -122.954], mode: bus, travelMinutes: 135, minutes: 330, fare: 65, fee: 0, closed: [], note: "The Sea to Sky road, then a gondola between two peaks." }
  - { name: Squamish, wiki: Sea to Sky Gondola, at: [49.6755, -123.158], mode: car, travelMinutes: 60, minutes: 270, fare: 30, fee: 75, closed: [], note: "A gondola above Howe Sound, with Shannon Falls beside it." }
  - { name: Bowen Island, wiki: Bowen Island, at: [49.3795, -123.333], mode: ferry, travelMinutes: 80, minutes: 270, fare: 22, fee: 0, closed: [], note: "A short crossing from Horseshoe Bay to Snug Cove and a lake walk." }
tips:
  - "The Canada Line reaches downtown from the airport in about 25 minutes."
  - "Tap a bank card on buses, SkyTrain and the SeaBus, and tap out except on buses."
  - "Check mountain webcams before paying for a cable car."
  - "Go between Gastown and Chinatown by daylight, avoiding East Hastings around Main Street."
  - "Expect rain on most days from November to March."
  - "North Shore trails turn to wilderness quickly, so carry a light and allow for early dusk."
