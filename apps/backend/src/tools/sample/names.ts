import type { Random } from "./random.ts";

const list = (text: string) => text.trim().split(/,\s*/);

export const SHOPPING_NAMES = list(`
  Larkspur Hall, Pecan Hollow Barns, Tin Lantern Field, Old Gin Yard, Whistlestop Sheds,
  Dovecote Meadow, Three Cisterns, Buttermilk Hill, Hackberry Row, The Seed Store,
  Windlass Farm, Mockingbird Tents, Sorghum Mill Market, Crooked Fence Field, The Hayloft Halls,
  Persimmon Grove, Long Porch Market, Cattle Guard Corner, Firewheel Pasture, The Icehouse Yard,
  Twin Silos, Dewberry Lane Tents, Paintbrush Prairie, The Wool Exchange, Sandy Ford Barns,
  Fiddlers’ Dance Hall, Post Oak Pavilion, Wagon Tongue Field, The Creamery Sheds, Agarita Acres,
  Low Water Crossing, Scissortail Showground, The Old Schoolyard, Bois d’Arc Barn, Cotton Scale Market,
  Lantana Lawn, Smokehouse Square, Kettle Pond Tents, The Grange Annex, Yaupon Yard,
  Bell Tower Green, Mule Barn Market, Winecup Meadow, The Depot Platform, Cedar Brake Camp,
  Harness Shop Court, Sweetgum Stables, Plum Thicket Field, The Quilters’ Hall, Stock Tank Flats,
  North Gate Arbours, Last Chance Pasture`);

export const DINING_NAMES = list(`
  Slow Ember Barbecue, The Crimped Crust Pie Shop, Early Rooster Coffee, Two Skillets Café,
  Porch Swing Supper Club, Comal & Kettle Tacos, Poppyseed Kolache Kitchen, The Thirsty Picker Saloon,
  Cane Pole Catfish House, Butter Churn Ice Cream, Hop Arbour Beer Garden, Blue Ladle Diner`);

export const LODGING_NAMES = list(`
  Larkspur Road Inn, Sleepy Dove Cottages, Featherbed Farm Guesthouse, Lightning Bug RV Park,
  The Drovers’ Rest Hotel, Canvas Moon Camp, Quiet Creek Cabins, Four Gables Bed & Breakfast`);

export const FOOD_STALL_NAMES = list(`
  Lemonade stand, Taco truck, Coffee cart, Kettle corn, Barbecue trailer, Pie stall, Snow cones,
  Sandwich wagon`);

const ADJECTIVES = list(`
  Drowsy, Dapper, Wandering, Tipsy, Bashful, Jaunty, Speckled, Thrifty, Barefoot, Moonlit, Whistling,
  Dusty, Curious, Patient, Nimble, Stubborn, Merry, Wistful, Crooked, Lucky, Roving, Prudent, Waltzing,
  Freckled, Plucky, Solemn, Rambling, Genteel, Tattered, Sunday`);

const CREATURES = list(`
  Heron, Armadillo, Magpie, Jackrabbit, Wren, Mule, Possum, Quail, Cricket, Tortoise, Kestrel, Badger,
  Moth, Bobcat, Plover, Gander, Finch, Otter, Cicada, Pony, Egret, Minnow, Lark, Coyote, Bantam, Newt`);

/** Deals the first words of shop names, such as "Drowsy Heron", using each before any repeats. */
export function shopNameDeck(random: Random): () => string {
  return random.deck(ADJECTIVES.flatMap((first) => CREATURES.map((last) => `${first} ${last}`)));
}
