import { parseFwcDeployments } from '../../../scripts/wrecks/fwc';

function parseFwcRow(fields = {}) {
  const row = {
    DeployID: 'XX0001',
    Name: 'Gray Tern Reef',
    MatCat: 'Vessel',
    MatDescrip: "Tugboat 90'",
    Lat_DD: 27.5,
    Long_DD: -83.1,
    Depth: 85,
    DDate: 19940612,
    LocAccuracy: 3,
    ...fields,
  };
  return parseFwcDeployments([row])[0];
}

test('a vessel deployment has a depth to the seabed', () => {
  expect(parseFwcRow()).toEqual({
    id: 'fwc-XX0001',
    name: 'Gray Tern Reef',
    lat: 27.5,
    lon: -83.1,
    type: "Tugboat 90'",
    yearSunk: 1994,
    seabedDepthFt: 85,
    positionQuality: 'high',
    source: 'Florida Fish and Wildlife Conservation Commission',
  });
});

test('a depth or date of 0 is unknown', () => {
  expect(parseFwcRow({ Depth: 0, DDate: 0 })).toMatchObject({
    seabedDepthFt: undefined,
    yearSunk: undefined,
  });
});

test('other reef materials are not wrecks', () => {
  expect(parseFwcRow({ MatCat: 'Concrete' })).toBeUndefined();
});
