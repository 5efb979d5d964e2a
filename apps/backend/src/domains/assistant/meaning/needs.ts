import type { Kind } from "@antique-show/types";

/** Something a visitor wants to do, and the kinds of piece that do it, best first. */
export interface Need {
  /** Completes "For …". */
  purpose: string;
  kinds: readonly Kind[];
}

const need = (purpose: string, kinds: Kind[], ...lines: string[]) => ({
  purpose,
  kinds,
  lines: [`something for ${purpose}`, ...lines],
});

export const DRESSING_UP = need(
  "dressing up",
  ["earrings", "necklace", "clutch", "brooch"],
  "something to wear to a wedding, party or gala",
  "something for a night out, prom or New Year's Eve",
  "something old for the bride"
);

/** The model knows little of bare nouns, so each need is also put as visitors would put it. */
export const NEEDS = [
  need(
    "keeping plates and china",
    ["china cabinet", "hutch", "cupboard", "sideboard"],
    "somewhere to store dishes, cups and glasses"
  ),
  need(
    "showing off a collection",
    ["china cabinet", "hutch", "shelf"],
    "a place to display my collectibles"
  ),
  need(
    "keeping clothes",
    ["chest of drawers", "wardrobe"],
    "somewhere to put my sweaters, shirts and socks"
  ),
  need("hanging coats", ["wardrobe"], "somewhere to hang jackets and dresses"),
  need(
    "keeping books",
    ["bookcase", "shelf", "cabinet", "bookends"],
    "somewhere to put all my books"
  ),
  need(
    "tidying things away",
    ["trunk", "chest", "cabinet", "basket"],
    "somewhere to store blankets, toys, shoes and clutter"
  ),
  need(
    "keeping jewellery",
    ["jewellery box", "box", "tray"],
    "somewhere to keep my rings and trinkets"
  ),
  need(
    "holding a TV or records",
    ["sideboard", "console", "cabinet"],
    "something to put my television or record player on"
  ),
  need("sitting on", ["chair", "sofa", "bench", "stool"], "I need more places for guests to sit"),
  need(
    "a reading corner",
    ["armchair", "rocking chair", "floor lamp"],
    "somewhere comfortable to curl up and relax with a book"
  ),
  need("putting your feet up", ["ottoman", "stool", "armchair"], "something to rest my feet on"),
  need(
    "family meals",
    ["dining table"],
    "something big for the whole family to eat dinner at",
    "something to gather around at Thanksgiving",
    "we have nothing to eat on"
  ),
  need(
    "working or writing at",
    ["desk"],
    "something for my home office",
    "somewhere to put my laptop or do homework"
  ),
  need("the bedside", ["nightstand", "side table", "table lamp"], "something to go next to my bed"),
  need(
    "setting a drink down",
    ["side table", "coffee table"],
    "something to go beside or in front of the sofa"
  ),
  need("sleeping in", ["bed", "headboard", "cradle"], "something to sleep on in the spare room"),
  need(
    "lighting a room",
    ["lamp", "chandelier", "sconce", "lantern"],
    "my room is too dark, I want to brighten a dim corner",
    "something to read by at night",
    "brighten a gloomy hall or landing",
    // To the model, a room's name outweighs the verb.
    ...["hallway", "porch", "kitchen", "bathroom", "bedroom", "dining room"].map(
      (room) => `something to light the ${room}`
    )
  ),
  need(
    "hanging overhead",
    ["chandelier", "pendant light", "ceiling light"],
    "something to hang from the ceiling above the dining table or kitchen island"
  ),
  need("umbrellas and walking sticks", ["crock", "urn"], "an umbrella stand"),
  need(
    "fruit or odds and ends",
    ["bowl", "basket", "platter", "tray"],
    "something to put apples or sweets in",
    "somewhere to drop my keys, coins and mail by the door"
  ),
  need(
    "a den",
    ["armchair", "decanter", "sign", "radio"],
    "something for a man cave, study or games room"
  ),
  need("pets", ["basket", "blanket", "quilt"], "something for my cat or dog to sleep in"),
  need("candlelight", ["candlestick", "lantern"], "something to hold candles"),
  need("a bare floor", ["rug"], "something soft underfoot to cover cold floorboards"),
  need(
    "a bare wall",
    ["painting", "print", "mirror", "tapestry", "sign"],
    "something to hang on an empty wall",
    "something to hang above the sofa or fireplace",
    "what to hang over the bed"
  ),
  need(
    "seeing yourself in",
    ["mirror"],
    "something to check my reflection, hair and make-up in",
    "make a small room look bigger"
  ),
  need(
    "telling the time",
    ["clock", "watch"],
    "a timepiece that ticks and chimes",
    "an alarm to wake me up"
  ),
  need(
    "holding flowers",
    ["vase", "pitcher", "crock"],
    "something to put a bouquet of roses or tulips in"
  ),
  need(
    "plants and gardening",
    ["planter", "watering can", "crock"],
    "something to grow herbs or pot plants in",
    "someone who loves gardening"
  ),
  need(
    "outdoors",
    ["planter", "garden bench", "statue", "birdbath", "lantern", "weathervane"],
    "something for the porch",
    "something for the patio or back yard"
  ),
  need(
    "tea and coffee",
    ["teapot", "tea set", "teacup", "tray"],
    "something to serve afternoon tea in",
    "someone who loves tea"
  ),
  need(
    "serving drinks",
    ["decanter", "goblet", "tumbler", "wine glass"],
    "something to pour or drink wine from",
    "someone who loves whiskey and cocktails",
    "things for a home bar"
  ),
  need(
    "serving food",
    ["platter", "tureen", "bowl", "tray", "cake stand"],
    "something to serve a turkey, cake or cheese on",
    "someone who loves to host dinner parties"
  ),
  need(
    "laying the table",
    ["flatware", "plate", "goblet", "candlestick"],
    "things to set the table and eat with"
  ),
  need(
    "the kitchen",
    ["crock", "pitcher", "canister", "bowl", "teapot"],
    "someone who loves to cook and bake",
    "something to hold kitchen utensils"
  ),
  need(
    "a cosy bed or sofa",
    ["quilt", "blanket", "cushion"],
    "something to keep me warm in bed at night",
    "something to snuggle under"
  ),
  need(
    "keeping warm",
    ["shawl", "scarf", "gloves", "jacket", "coat"],
    "something to wear when it is cold",
    "keep my neck and shoulders warm in winter"
  ),
  need("warm hands", ["gloves"], "something to keep my hands warm"),
  need(
    "keeping the sun off",
    ["hat", "sunglasses", "parasol"],
    "something to shade my head and face"
  ),
  need("shading your eyes", ["sunglasses"], "protect my eyes from the sun"),
  need("keeping cool", ["hand fan", "parasol", "hat"], "something to cool me down in the heat"),
  need("carrying your things", ["handbag"], "something to carry my phone, keys and wallet in"),
  need("wearing round the neck", ["necklace", "scarf"], "something to wear around my neck"),
  need("the head", ["hat"], "something to wear on my head at the races"),
  need("the wrist", ["bracelet", "watch"], "something to wear on my wrist or arm"),
  need("the ears", ["earrings"], "something for pierced ears"),
  need(
    "your hair",
    ["hair comb", "hair clip", "barrette", "tiara"],
    "something to hold my hair up"
  ),
  need("a lapel", ["brooch"], "something to pin on my coat or blazer"),
  need("the waist", ["belt", "buckle"], "something to hold my trousers up"),
  need(
    "a proposal",
    ["ring"],
    "I want to propose to my girlfriend and get engaged",
    "something to wear on my finger"
  ),
  DRESSING_UP,
  need(
    "finishing an outfit",
    ["necklace", "scarf", "earrings"],
    "something to go with my dress or blouse"
  ),
  need(
    "wearing with a suit",
    ["cufflinks", "tie", "watch", "tie clip"],
    "something for the groom to wear with a tuxedo"
  ),
  need("a keepsake", ["locket", "frame"], "something to hold a photo of a loved one"),
  need("a music lover", ["radio"], "something to listen to music on"),
  need(
    "a traveller",
    ["globe", "map", "trunk", "satchel"],
    "someone who loves to travel",
    "old luggage and suitcases"
  ),
  need(
    "the living room",
    ["sofa", "armchair", "coffee table", "table lamp"],
    "furnish my lounge or den"
  ),
  need("the dining room", ["dining table", "sideboard", "chandelier"], "furnish my dining room"),
  need("the bedroom", ["bed", "chest of drawers", "quilt"], "furnish my bedroom or guest room"),
  need(
    "a hallway",
    ["console", "mirror", "bench", "side table"],
    "something for the entryway or foyer by the front door"
  ),
  need("a bathroom", ["mirror", "cabinet", "stool"], "decorate my bathroom or powder room"),
  need(
    "a nursery",
    ["cradle", "rocking chair", "quilt", "chest of drawers"],
    "something for a new baby's room"
  ),
  need(
    "a mantel or shelf",
    ["clock", "candlestick", "vase", "figurine"],
    "something decorative for the mantelpiece",
    "a centrepiece for my table"
  ),
  need(
    "taking home in a suitcase",
    ["brooch", "scarf", "ring"],
    "something small and easy to pack and take on the plane"
  ),
];
